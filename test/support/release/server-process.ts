import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { createInterface } from 'node:readline'

/** Runs `node <args>` in `directory`, with `environment` as its only settings. */
export function spawnNode(directory, args, environment) {
  const postgresVariables = Object.entries(process.env).filter(([name]) =>
    /^(PG|USER$|HOME$)/.test(name),
  )
  const child = spawn(process.execPath, args, {
    cwd: directory,
    env: { ...Object.fromEntries(postgresVariables), ...environment },
  })
  const logLines = []
  const logReader = createInterface({ input: child.stdout }).on(
    'line',
    (line) => logLines.push(line),
  )
  let errorOutput = ''
  child.stderr.on('data', (chunk) => (errorOutput += chunk))
  const exit = once(child, 'close').then(([exitCode]) => ({
    exitCode,
    errorOutput,
  }))

  return {
    stdin: child.stdin,
    logLines,
    exit,
    waitForUrl: () =>
      new Promise((resolve, reject) => {
        logReader.on('line', (line) => {
          const url = /Server listening at (http:[^"]+)/.exec(line)?.[1]
          if (url) resolve(url)
        })
        exit.then(() => reject(new Error(`The server exited: ${errorOutput}`)))
      }),
    sendSignal(signal) {
      child.kill(signal)
      return exit
    },
  }
}
