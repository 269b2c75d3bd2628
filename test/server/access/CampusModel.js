/**
 * Who may see and do what, worked out from the history alone and sharing no code with the server.
 *
 * An account is `{ address, isModerator, deleted, blocked, saved }`, and a guest is null. A post is
 * `{ type, author, status, version }`. A report is `{ reporter, target, address, version, closedBy }`, and a
 * decision `{ action, target, address, undone }`. Bans and reports follow the address, not the account.
 */
export class CampusModel {
  posts = [];
  threads = [];
  reports = [];
  decisions = [];

  get standingDecisions() {
    return this.decisions.filter(({ undone }) => !undone);
  }

  get openReports() {
    return this.reports.filter(({ closedBy }) => !closedBy);
  }

  isBanned = ({ address }) => this.standingDecisions.some((made) => made.action === "ban" && made.address === address);

  exists = (post) => post.status !== "deleted" && !post.author.deleted;

  isAutoHidden(post) {
    const reporters = this.openReports.filter(({ target }) => target === post).map(({ reporter }) => reporter);
    return new Set(reporters.filter((reporter) => !reporter.deleted && !this.isBanned(reporter))).size >= 3;
  }

  isHiddenByModerator = (post) =>
    this.standingDecisions.some(({ action, target }) => target === post && ["hide", "ban"].includes(action));

  isHidden = (post) => this.isAutoHidden(post) || this.isHiddenByModerator(post);

  statusOf = (post) => (this.isHidden(post) ? "hidden" : post.status);

  isListedFor(viewer, post) {
    if (!this.exists(post) || this.isHidden(post) || viewer?.blocked.has(post.author)) return false;
    return post.type === "event" ? post.status === "approved" : !this.isBanned(post.author);
  }

  mayOpen(viewer, post) {
    const privileged = viewer === post.author || Boolean(viewer?.isModerator);
    return privileged ? this.exists(post) : this.isListedFor(viewer, post);
  }

  eitherBlocks = (one, other) => one.blocked.has(other) || other.blocked.has(one);

  mayRead(viewer, { people }) {
    const other = people.find((person) => person !== viewer);
    return people.includes(viewer) && (other.deleted || !viewer.blocked.has(other));
  }

  maySend(sender, { people, listing }) {
    const open = this.exists(listing) && !people.some(({ deleted }) => deleted) && !this.eitherBlocks(...people);
    return open && people.includes(sender) && !this.isBanned(sender);
  }

  decide(action, target, address, id) {
    const decision = { id, action, target, address, undone: false };
    this.decisions.push(decision);
    if (["approve", "reject"].includes(action)) target.status = action === "approve" ? "approved" : "rejected";
    else for (const report of this.openReports) if (report.target === target) report.closedBy = decision;
  }

  undo(decision) {
    decision.undone = true;
    for (const report of this.reports) if (report.closedBy === decision) report.closedBy = null;
    if (["approve", "reject"].includes(decision.action)) decision.target.status = "pending";
  }

  /** Only a ban or an open report still ties an address to its past. */
  deleteAccount(account) {
    account.deleted = true;
    const isAbout = ({ address }) => address === account.address;
    if (this.isBanned(account) || this.openReports.some(isAbout)) return;
    for (const record of [...this.reports, ...this.decisions].filter(isAbout)) record.address = null;
  }

  rejoin(account) {
    for (const record of [...this.reports, ...this.decisions]) {
      if (record.address === account.address && record.target.type === "user") record.target = account;
    }
  }
}
