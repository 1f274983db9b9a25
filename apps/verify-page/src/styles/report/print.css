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
  .disclosure:first-child,
  .disclosures:not(:has(.checks)) {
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
  .trust-basis,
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

  .frame {
    aspect-ratio: 5 / 3;
  }

  .trust-basis {
    grid-template-columns: repeat(3, minmax(0, 1fr));
    border: 1px solid var(--rule);
  }

  .frame.photo,
  .verdict-icon,
  .badge,
  .play {
    print-color-adjust: exact;
  }
}
