.gallery {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 300px), 1fr));
  gap: 16px;
  padding: 0;
  list-style: none;
}

/* A square gives portrait and landscape photos the same size. */
@media screen {
  .gallery:has(> :nth-child(3)) .frame {
    aspect-ratio: 1;
  }
}

/* On a phone, the first capture is large and the others are ruled rows. */
@media screen and (max-width: 679px) {
  .gallery:has(> :nth-child(3)) {
    display: block;
  }

  .gallery:has(> :nth-child(3)) > li + li .card {
    grid-template: auto / minmax(0, 3fr) minmax(0, 5fr);
    align-items: start;
    margin-top: -1px;
  }

  .gallery:has(> :nth-child(3)) > li + li .frame {
    margin: 12px 0 12px 12px;
  }
}

@media (min-width: 880px) {
  .gallery > :only-child .card {
    grid-template: auto / minmax(0, 4fr) minmax(0, 3fr);
  }

  .gallery > :only-child .capture-facts {
    padding: 24px;
  }
}
