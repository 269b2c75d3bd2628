// Outlook, Teams and Google Meet fence their parts with rules, and leave a mark where a picture was.
const DECORATION = /^[-_=~:*]{10,}$|\[cid:[^\]\s]{1,100}\]/gm;
const LINK_LABEL = /(?:^|\n)(?:---\n)?(?:Event Details: )?$/;

/** A description without what the event's screen shows anyway: its title as the first line, and its link as the last. */
export function tidyDescription(text, { title, link }) {
  const body = `${text}\n`.startsWith(`${title}\n`) ? text.slice(title.length) : text;
  const label = link && body.endsWith(link) && LINK_LABEL.exec(body.slice(0, -link.length));
  return (label ? body.slice(0, label.index) : body)
    .replace(DECORATION, "")
    .replace(/\n{3,}/g, "\n\n")
    .trim();
}
