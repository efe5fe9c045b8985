<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Second Steep dev console</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/page.css" />
  </head>
  <body>
    <h1>Second Steep dev console</h1>
    <p id="status" role="status"></p>
    <main>
      <section>
        <h2>Texts sent</h2>
        <table>
          <tbody id="texts"></tbody>
        </table>
      </section>
      <section>
        <h2>Members</h2>
        <table>
          <tbody id="members"></tbody>
        </table>
      </section>
      <section>
        <h2>Staff</h2>
        <table>
          <tbody id="staff"></tbody>
        </table>
      </section>
      <section>
        <h2>API fault</h2>
        <form id="fault">
          <label><input type="radio" name="mode" value="none" />None</label>
          <label
            ><input type="radio" name="mode" value="timeout" />Timeout</label
          >
          <label
            ><input type="radio" name="mode" value="conflict" />Conflict
            (409)</label
          >
          <label
            ><input type="radio" name="mode" value="offline" />Offline</label
          >
        </form>
      </section>
      <section>
        <h2>Server clock</h2>
        <p id="now"></p>
        <form id="clock">
          <input
            type="datetime-local"
            name="now"
            aria-label="New time"
            required
          />
          <button type="submit">Set</button>
          <button type="reset">Reset</button>
        </form>
      </section>
      <section>
        <h2>Sweep</h2>
        <p>
          Runs the payment recovery, refunds, order time-outs and gift expiry
          that are due by the server clock.
        </p>
        <form id="sweep">
          <button type="submit">Run sweep</button
          ><output name="result"></output>
        </form>
      </section>
      <section>
        <h2>Charges</h2>
        <table>
          <tbody id="charges"></tbody>
        </table>
      </section>
      <section>
        <h2>Refunds</h2>
        <table>
          <tbody id="refunds"></tbody>
        </table>
      </section>
      <section>
        <h2>Pushes sent</h2>
        <table>
          <tbody id="pushes"></tbody>
        </table>
      </section>
    </main>
    <script type="module">
      const MAX_ROWS = 8
      const REFRESH_INTERVAL_MS = 1000
      const { fault, clock, sweep } = document.forms
      const getElement = (id) => document.getElementById(id)
      const fetchJson = async (path) => (await fetch(path)).json()

      function sendJson(method, path, body) {
        const headers = { 'content-type': 'application/json' }
        return fetch(path, { method, headers, body: JSON.stringify(body) })
      }

      // An unchanged table is left alone, so that a text selection survives.
      function renderRows(id, records, getCells) {
        const body = Object.assign(document.createElement('tbody'), { id })
        for (const record of records.slice(0, MAX_ROWS)) {
          const row = body.insertRow()
          for (const text of getCells(record)) row.insertCell().append(text)
        }
        if (!getElement(id).isEqualNode(body)) getElement(id).replaceWith(body)
      }

      function getTransferCells({ orderId, amountCents }) {
        return [`$${(amountCents / 100).toFixed(2)}`, orderId]
      }

      async function renderPage() {
        const paths = ['/logins', '/sms', '/payments', '/push', '/switches']
        const [logins, texts, payments, pushes, switches] = await Promise.all(
          paths.map(fetchJson),
        )
        renderRows('texts', texts, ({ phone, code }) => [phone, code])
        renderRows('members', logins.members, ({ phone, about }) => [
          phone,
          about,
        ])
        renderRows('staff', logins.staff, ({ role, email, password }) => [
          role,
          email,
          password,
        ])
        renderRows('charges', payments.charges.reverse(), getTransferCells)
        renderRows('refunds', payments.refunds.reverse(), getTransferCells)
        renderRows('pushes', pushes.reverse(), ({ kind, orderId }) => [
          kind,
          orderId,
        ])
        fault.mode.value = switches.mode
        getElement('now').textContent = new Date(switches.now).toLocaleString()
      }

      async function refreshPage() {
        getElement('status').textContent = await renderPage().then(
          () =>
            'Stand-ins replace texts, payments and pushes. Nothing here is real.',
          () => 'The dev server has stopped. Start it with npm run dev.',
        )
      }

      fault.onchange = () =>
        sendJson('PUT', '/fault', { mode: fault.mode.value })
      clock.onreset = () => sendJson('PUT', '/clock', { now: null })
      clock.onsubmit = (event) => {
        event.preventDefault()
        sendJson('PUT', '/clock', { now: new Date(clock.now.value) })
      }
      sweep.onsubmit = async (event) => {
        event.preventDefault()
        sweep.result.value = 'Running…'
        const response = await sendJson('POST', '/sweep')
        sweep.result.value = response.ok ? 'Done' : 'Failed: see the server log'
      }

      refreshPage()
      setInterval(refreshPage, REFRESH_INTERVAL_MS)
    </script>
  </body>
</html>
