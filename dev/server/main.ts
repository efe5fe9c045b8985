import { exitWithError } from '../../server/src/startup-error'
import { startDevServerFromEnvironment } from './start-from-environment'

const server = await startDevServerFromEnvironment().catch(exitWithError)
console.log(`API          ${server.apiUrl}\nDev console  ${server.consoleUrl}`)
