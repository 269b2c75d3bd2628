import { decodeHTMLStrict } from "entities";
import { compile } from "html-to-text";

// Only real tags count, so that "a < b" and "Pat <pat@example.edu>" stay as they were written.
const MARKUP =
  /<\/?(?:a|b|i|u|p|br|hr|em|strong|span|div|ul|ol|li|h[1-6]|img|table|tr|td|font|sup|sub|script|style|iframe|html|body|blockquote|figure|section)(?:\s[^<>]*)?\/?>|<!--/i;

// Far above any real description. Parsing deeply nested tags takes quadratic time.
const MAX_HTML_LENGTH = 100_000;

const htmlToText = compile({
  wordwrap: false,
  limits: { maxDepth: 100 },
  selectors: [
    { selector: "img", format: "skip" },
    { selector: "hr", format: "block" },
    { selector: "tr", format: "block", options: { leadingLineBreaks: 1, trailingLineBreaks: 1 } },
    { selector: "td", format: "inlineSurround", options: { suffix: " " } },
    { selector: "a", options: { ignoreHref: true } },
    {
      selector: "a[href^=http]",
      format: "anchor",
      options: { hideLinkHrefIfSameAsText: true, linkBrackets: ["(", ")"] },
    },
    { selector: "ul", options: { itemPrefix: "• " } },
    ...[1, 2, 3, 4, 5, 6].map((level) => ({ selector: `h${level}`, options: { uppercase: false } })),
  ],
});

/** Imported text, which may hold HTML or entities, as plain paragraphs. Anything but a string gives "". */
export function plainText(value) {
  if (typeof value !== "string") return "";
  // Twice, because some publishers escape their HTML once more.
  return withoutMarkup(withoutMarkup(value))
    .toWellFormed()
    .replace(/\r\n?/g, "\n")
    .replace(/[^\P{Cc}\n\t]|[\u200b\ufeff]/gu, "")
    .replace(/[^\S\n]{2,}|[^\S\n ]/g, " ")
    .replace(/ \n ?|\n /g, "\n")
    .replace(/\n{3,}/g, "\n\n")
    .trim();
}

/** The same on one line, for titles, names and places. */
export const plainLine = (value) => plainText(value).replace(/\n+/g, " ");

function withoutMarkup(text) {
  if (!MARKUP.test(text)) return decodeHTMLStrict(text);
  const html = text.replace(/data:image\/[^"'\s>]+/g, "").slice(0, MAX_HTML_LENGTH);
  // Text with only a bold word or a link in it still means its line breaks.
  return htmlToText(/<(?:p|br|div|li|tr)\b/i.test(html) ? html : html.replaceAll("\n", "<br>"));
}
