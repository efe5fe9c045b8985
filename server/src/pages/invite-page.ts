import { REFERRAL_BONUS_COINS } from '@second-steep/domain/limits'

import type { PublicPage } from './render-page'

const TEMPLATE = `
<section class="hero centered">
  <img src="/page-assets/mark.svg" alt="" width="80" height="80">
  <h1>{{title}}</h1>
  <p>{{summary}}</p>
</section>
{{#code}}
<section class="centered">
  <h2>Your invite code</h2>
  <p class="code" translate="no">{{code}}</p>
  <a class="button" href="secondsteep://invite/{{code}}">Open the app</a>
</section>
<section>
  <h2>Don't have the app yet?</h2>
  <ol class="steps">
    <li>Get Second Steep from your phone's app store.</li>
    <li>Sign in with your phone number, and enter the invite code.</li>
    <li>Place your first paid order. When it's ready, you both get your coins.</li>
  </ol>
</section>
{{/code}}
{{^code}}
<a class="button" href="secondsteep://">Open the app</a>
{{/code}}
<section>
  <h2>Find us</h2>
  {{> contacts}}
</section>`

export function buildInvitePage(code: string): PublicPage {
  return {
    template: TEMPLATE,
    view: {
      title: `${REFERRAL_BONUS_COINS} coins for you, ${REFERRAL_BONUS_COINS} for your friend`,
      summary:
        "You're invited to Second Steep. Order ahead, skip the queue and turn coins into free drinks and treats.",
      code,
    },
  }
}

export const UNKNOWN_INVITE_PAGE: PublicPage = {
  template: TEMPLATE,
  view: {
    title: "We can't find that invite",
    summary:
      'Ask your friend to send their link again. You can still join and earn coins without it.',
  },
}
