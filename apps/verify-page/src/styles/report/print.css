@media screen {
  .print-only {
    display: none;
  }
}

@media print {
  @page {
    margin: 14mm;
  }

  .screen-only,
  .button,
  .viewer[open],
  .disclosure:not([open]),
  .disclosures:not(:has([open])) {
    display: none;
  }

  /* Browsers paginate blocks more reliably than grids. */
  #root,
  .report,
  .collected-pack {
    display: block;
    padding: 0;
  }

  :is(.report, .collected-pack) > * + * {
    margin-top: 20px;
  }

  .verdict,
  .gallery li,
  .pairs li,
  .layers,
  .about,
  .checks li {
    break-inside: avoid;
  }

  .section-heading,
  .collected-pack > header {
    break-after: avoid;
  }

  .gallery {
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }

  .verdict-icon,
  .badge,
  .play {
    print-color-adjust: exact;
  }
}
