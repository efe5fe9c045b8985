// The ADAPTERS_MODULE of a server process under test. It forwards each call to
// the stand-ins in the test process, which survive when the server is killed.

function createRemoteAdapter(adapterName, methodNames) {
  const createMethod =
    (methodName) =>
    async (...args) => {
      const response = await fetch(
        `${process.env.STAND_IN_URL}/${adapterName}/${methodName}`,
        {
          method: 'POST',
          headers: { 'content-type': 'application/json' },
          body: JSON.stringify(args),
        },
      )
      // Quotes the arguments, as a vendor's error may, to exercise log redaction.
      if (!response.ok)
        throw new Error(`Call failed for ${JSON.stringify(args)}`)
      return (await response.json()).result
    }
  return Object.fromEntries(
    methodNames.map((name) => [name, createMethod(name)]),
  )
}

export const sms = createRemoteAdapter('sms', ['sendCode'])
export const push = createRemoteAdapter('push', ['send'])
export const payments = {
  minimumChargeCents: 50,
  ...createRemoteAdapter('payments', [
    'charge',
    'findCharge',
    'refund',
    'saveCard',
    'removeCard',
  ]),
}
