/* Also built by itself as /assets/site.css, for the pages that the server renders. */
@import './site/tokens.css';
@import './site/base.css';
@import './site/frame.css';
@import './site/title-block.css';
@import './site/controls.css';
@import './site/notices.css';
@import './site/tables.css';
@import './site/prose.css';
