.table-scroll {
  overflow-x: auto;
}

table {
  width: 100%;
  border-collapse: collapse;
  overflow-wrap: break-word;
}

th,
td {
  padding: 8px 12px;
  border: 1px solid var(--rule);
  background: var(--surface);
  text-align: start;
  vertical-align: top;
}

.rows {
  padding: 0;
  border: 1px solid var(--rule);
  background: var(--surface);
  list-style: none;
}

.rows > * + * {
  border-top: 1px solid var(--rule);
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px 16px;
  padding: 12px 16px;
}

.row > .grow {
  flex: 1 1 10rem;
  min-width: 0;
}

.row > img {
  width: 56px;
  height: 56px;
  background: var(--rule);
  object-fit: cover;
}
