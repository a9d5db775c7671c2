// The HTML around the org's words. Mail programs understand only tables and inline styles, and fetch nothing for it.
import { colors, fontSizes, headings, radii } from '@route-manager/core/tokens';
import { LinkifyIt } from 'linkify-it';
import { markup } from './markup.js';

const FONT = "Inter, -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif";
const TABLE = markup`role="presentation" width="100%" cellpadding="0" cellspacing="0" border="0"`;

const type = (size, weight, color) =>
  `margin:0;font-family:${FONT};font-size:${size}px;font-weight:${weight};line-height:1.45;color:${color};word-break:break-word;`;

const HEADING = `font-family:'${headings.fontFamily}', ${FONT};letter-spacing:${headings.letterSpacing}em;line-height:1.2;`;
const HAIRLINE = `1px solid ${colors.hairline}`;

const heading = (size) => type(size, headings.fontWeight, colors.onBrand) + HEADING;

const linkify = new LinkifyIt({ fuzzyLink: true });

export const linkTo = (url, text = url) => markup`<a href="${url}" style="color:${colors.brand};">${text}</a>`;

// Outlook ignores `white-space`, so indents are kept with spaces that can't collapse.
const withSpaces = (text) => text.replaceAll('\t', '    ').replace(/ {2,}/g, (run) => '\u00A0'.repeat(run.length));

/** An admin's own text, with its web and email addresses as links. */
export function withLinks(text) {
  let done = 0;
  const pieces = (linkify.match(text) ?? []).map(({ index, lastIndex, url, raw }) => {
    const before = text.slice(done, index);
    done = lastIndex;
    return [withSpaces(before), linkTo(url, raw)];
  });
  return [...pieces.flat(), withSpaces(text.slice(done))];
}

/** Each line is text, or a list of pieces. */
const paragraphs = (lines) =>
  lines.map((line, i) => {
    const [first, ...rest] = [line].flat(2);
    return markup`${i > 0 ? markup`<br>` : ''}${first.replace(/^ /, '\u00A0')}${rest}`;
  });

const band = (email) => markup`
<tr><td bgcolor="${colors.brand}" style="padding:20px 20px 24px;border-radius:${radii.large}px ${radii.large}px 0 0;">
  <p style="${heading(fontSizes.title)}">${email.orgName}</p>
  <h1 style="${type(fontSizes.lead, 400, colors.onBrandMuted)}padding-top:20px;">${email.heading}</h1>
  <p style="${heading(fontSizes.display)}">${email.headline}</p>
  <p style="${type(fontSizes.body, 400, colors.onBrandMuted)}">${email.caption}</p>
</td></tr>`;

const fact = ([label, value], i) => markup`
<tr><td style="padding:11px 16px;border-top:${i === 0 ? 0 : HAIRLINE};">
  <p style="${type(fontSizes.caption, 400, colors.muted)}">${label}</p>
  <p style="${type(fontSizes.body, 700, colors.text)}">${value}</p>
</td></tr>`;

const button = ({ link, action }) => markup`
<table ${TABLE} style="margin-top:24px;"><tr><td align="center" bgcolor="${colors.brand}" style="border-radius:${radii.medium}px;">
  <a href="${link}" style="${type(fontSizes.lead, 700, colors.onBrand)}display:block;padding:17px;text-decoration:none;">${action}</a>
</td></tr></table>`;

const contact = ({ text, href }) => markup`
<p style="${type(fontSizes.body, 700, colors.text)}padding-top:10px;text-align:center;">${href ? linkTo(href, text) : text}</p>`;

const help = ({ orgName, contacts }) => markup`
<p style="${type(fontSizes.caption, 400, colors.muted)}padding-top:24px;text-align:center;">Questions? Contact ${orgName}</p>
${contacts.map(contact)}`;

export const emailLayout = (email) => markup`<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light only">
<meta name="format-detection" content="telephone=no, date=no, address=no">
<title>${email.subject}</title>
</head>
<body style="margin:0;background:${colors.page};">
<div style="display:none;">${[email.headline, email.caption].filter(Boolean).join('. ')}.</div>
<table ${TABLE}><tr><td align="center" style="padding:20px 12px;">
<table ${TABLE} style="max-width:520px;text-align:left;">
${band(email)}
<tr><td bgcolor="${colors.surface}" style="padding:24px 20px;border:${HAIRLINE};border-top:0;border-radius:0 0 ${radii.large}px ${radii.large}px;">
  <p style="${type(fontSizes.body, 400, colors.text)}">${paragraphs(email.lines)}</p>
  ${email.link && button(email)}
  <table ${TABLE} style="margin-top:24px;border:${HAIRLINE};border-radius:${radii.card}px;">${email.facts.map(fact)}</table>
  ${email.contacts.length > 0 ? help(email) : ''}
</td></tr>
</table>
</td></tr></table>
</body>
</html>
`;
