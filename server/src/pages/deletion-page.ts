import type { PublicPage } from './render-page'

export const DELETION_PAGE: PublicPage = {
  view: {
    title: 'Delete your account',
    summary:
      "You can delete your Second Steep account at any time. It happens at once and can't be undone.",
  },
  template: `
{{> hero}}
<section>
  <h2>In the app</h2>
  <ol class="steps">
    <li>Sign in with your phone number, on any phone.</li>
    <li>Open Profile and choose Delete account.</li>
    <li>Check the coins you would lose, then confirm.</li>
  </ol>
  <p class="muted">If you have an order in progress, wait until it's finished.</p>
  <a class="button" href="secondsteep://profile">Open the app</a>
</section>
<section>
  <h2>What we delete</h2>
  <ul>
    <li>Your name and phone number.</li>
    <li>Your special requests and gift messages.</li>
    <li>Your saved cards, sign-ins and notification address.</li>
    <li>Your coins and your tier. Your barcode and invite link stop working.</li>
  </ul>
</section>
<section>
  <h2>What stays</h2>
  <ul>
    <li>Past orders stay in our accounts, no longer linked to you.</li>
    <li>Refunds on their way still reach your card.</li>
    <li>Coins that you sent can still be claimed.</li>
    <li>If a friend invited you, we keep a scrambled form of your phone number, so that it can't be invited twice.</li>
  </ul>
</section>
<section>
  <h2>Can't use the app?</h2>
  <p>Call or visit, and we'll help you delete your account.</p>
  {{> contacts}}
</section>`,
}
