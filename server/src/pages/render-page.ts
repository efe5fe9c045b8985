import Mustache from 'mustache'

import { listLocationContacts } from '../catalog/location-contacts'
import type { ServerContext } from '../context'

const LAYOUT_TEMPLATE = `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{{title}} · Second Steep</title>
    <meta name="description" content="{{summary}}">
    <meta property="og:site_name" content="Second Steep">
    <meta property="og:title" content="{{title}}">
    <meta property="og:description" content="{{summary}}">
    <link rel="icon" href="/page-assets/mark.svg">
    <link rel="stylesheet" href="/page-assets/style.css">
  </head>
  <body>
    <header><img src="/page-assets/mark.svg" alt="" width="32" height="32">Second Steep</header>
    <main>{{> content}}</main>
    <footer>
      <a href="/privacy">Privacy</a>
      <a href="/delete-account">Delete your account</a>
    </footer>
  </body>
</html>`

const HERO_TEMPLATE = `
<section class="hero">
  <h1>{{title}}</h1>
  <p>{{summary}}</p>
</section>`

const CONTACTS_TEMPLATE = `
{{#locations}}
<address>
  <strong>{{name}}</strong>
  <span class="muted">{{address}}</span>
  <a href="tel:{{phone}}">{{formattedPhone}}</a>
</address>
{{/locations}}`

export interface PublicPage {
  /** A Mustache template, which may include the `hero` and `contacts` partials. */
  template: string
  view: { title: string; summary: string } & Record<string, unknown>
}

export async function renderPage(
  context: ServerContext,
  page: PublicPage,
): Promise<string> {
  const view = { ...page.view, locations: await listLocationContacts(context) }
  return Mustache.render(LAYOUT_TEMPLATE, view, {
    content: page.template,
    hero: HERO_TEMPLATE,
    contacts: CONTACTS_TEMPLATE,
  })
}
