import { renderMailHtml, renderMailText } from './mail-layout';

const MARKUP = `<b class="name">R&D's</b>`;
const CONTENT = {
  heading: MARKUP,
  paragraphs: [MARKUP],
  action: { label: MARKUP, url: MARKUP },
  code: { caption: MARKUP, value: MARKUP },
  linkGroup: { caption: MARKUP, links: [{ label: MARKUP, url: MARKUP }] },
  items: [{ label: MARKUP, detail: MARKUP, url: MARKUP }],
  footerLink: { label: MARKUP, url: MARKUP },
  footnote: MARKUP,
};

it('escapes every field in the HTML part', () => {
  const html = renderMailHtml(CONTENT);

  expect(html).not.toContain('<b ');
  expect(html).toContain('&#60;b class=&#34;name&#34;&#62;R&#38;D&#39;s&#60;/b&#62;');
});

it('puts every field in the text part unchanged', () => {
  expect(renderMailText(CONTENT).split(MARKUP)).toHaveLength(16);
});
