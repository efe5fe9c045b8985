import type { PublicPage } from './render-page'

export const PRIVACY_PAGE: PublicPage = {
  view: {
    title: 'Privacy',
    summary:
      "We keep what we need to make your order and count your coins. We don't sell it, and the app shows no advertising.",
  },
  template: `
{{> hero}}
<section>
  <h2>What we keep</h2>
  <ul>
    <li><strong>Your phone number</strong>, to sign you in and deliver gifts. You can browse the menu without it.</li>
    <li><strong>Your name</strong>, if you give one, to call out your order.</li>
    <li><strong>Your orders, coins, gifts and invites</strong>, with any special request or gift message.</li>
    <li><strong>A saved card's brand, last four digits and expiry date.</strong> The full number never reaches us.</li>
    <li><strong>A notification address for your phone</strong>, if you allow notifications.</li>
    <li><strong>A friend's phone number</strong>, when you send them coins. We never text someone who hasn't asked for a code.</li>
  </ul>
</section>
<section>
  <h2>Who else sees it</h2>
  <ul>
    <li><strong>Our staff</strong> see your orders and your membership, to serve you.</li>
    <li><strong>Someone you send coins to</strong> sees your name, or your phone number if you have given no name.</li>
    <li><strong>Our card processor</strong> takes your card details and the amount to charge.</li>
    <li><strong>Our text message provider</strong> gets your phone number, to send your sign-in code.</li>
    <li><strong>Apple or Google</strong> delivers notifications about your order.</li>
    <li><strong>Sentry</strong> gets a report if the app crashes. It carries your account's id, never your phone number.</li>
  </ul>
</section>
<section>
  <h2>How long we keep it</h2>
  <p>Your details stay until you <a href="/delete-account">delete your account</a>. To stop misuse, we also keep a scrambled record of the phone number and network behind each sign-in attempt for about a day.</p>
</section>
<section>
  <h2>Ask us</h2>
  <p>To see or correct what we hold about you, call or visit.</p>
  {{> contacts}}
</section>`,
}
