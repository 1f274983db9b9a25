@import './site.css';
