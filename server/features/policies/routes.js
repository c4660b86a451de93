import escapeHtml from 'escape-html';
import { z } from 'zod';

import { policyPages } from './pages.js';

const config = { access: 'public' };
const pageSchema = z.object({
  title: z.string(),
  sections: z.array(z.object({ heading: z.string(), paragraphs: z.array(z.string()) })),
});

const element = (tag, text) => `<${tag}>${escapeHtml(text)}</${tag}>`;

const toHtml = ({ title, sections }, siteName) => `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
${element('title', siteName)}
<style>main { max-width: 40rem; margin: 2rem auto; padding: 0 1rem; font: 1rem/1.5 system-ui }</style>
<main>
${element('h1', title)}
${sections.map(({ heading, paragraphs }) => element('h2', heading) + paragraphs.map((text) => element('p', text)).join('')).join('\n')}
<p><a href="/app/">Open the app</a></p>
</main>
</html>`;

export function routes(app, context) {
  const pages = policyPages(context.config);
  const params = z.object({ page: z.enum(Object.keys(pages)) });
  const read = (name) => ({
    title: pages[name].title,
    sections: pages[name].sections.map(([heading, ...paragraphs]) => ({ heading, paragraphs })),
  });

  app.get(
    '/policies/:page',
    { config, schema: { summary: 'A policy, for the app', params, response: { 200: pageSchema } } },
    (request) => read(request.params.page),
  );

  app.get('/about/:page', { config, schema: { summary: 'A policy, as a public web page', params } }, (request, reply) =>
    reply.type('text/html; charset=utf-8').send(toHtml(read(request.params.page), context.config.neutralName)),
  );
}
