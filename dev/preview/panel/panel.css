.panel {
  --card: light-dark(#fff, #1a1630);
  --surface: light-dark(#f6f5fa, #211c3b);
  --border: light-dark(#e7e5ef, #2c2748);
  --control: light-dark(#8d89a3, #76709a);
  --text: light-dark(#15112b, #f6f4ff);
  --muted: light-dark(#635f78, #a7a2c0);
  --primary: light-dark(#5b2be0, #b7a2ff);
  --primary-soft: light-dark(#efeafe, #2a2152);
  --success: light-dark(#0e7a4b, #6edca6);
  --warning: light-dark(#8f5400, #f7c566);
  --warning-soft: light-dark(#fff3dc, #3a2c12);
  --danger: light-dark(#c0263c, #ff97a3);

  flex: 0 1 660px;
  margin-right: 16px;
  height: min(860px, 100vh - 16px);
  overflow-y: auto;
  color: var(--text);
  color-scheme: light dark;
  font-size: 13px;
  line-height: 18px;
  scrollbar-width: thin;

  h1 {
    margin: 0;
    font: 22px/28px NotoSans-ExtraBold;
  }

  h2 {
    display: flex;
    align-items: center;
    gap: 8px;
    margin: 0 0 2px;
    font: 14px/20px NotoSans-Bold;
  }

  p {
    margin: 0;
    color: var(--muted);
  }

  [role='alert'] {
    color: var(--danger);
  }

  strong,
  time {
    color: var(--text);
    font: inherit;
    font-family: NotoSans-SemiBold;
  }

  small {
    color: var(--muted);
    font-size: 12px;
  }

  output {
    color: var(--primary);
    font: 20px NotoSans-Bold;
    letter-spacing: 2px;
    user-select: all;
  }

  button,
  select {
    border: 0;
    color: inherit;
    font: inherit;
    cursor: pointer;
  }

  button:disabled {
    opacity: 0.6;
    cursor: progress;
  }

  select {
    width: 150px;
    padding: 5px 8px;
    border: 1px solid var(--border);
    border-radius: 10px;
    background: var(--surface);

    &.faulty {
      border-color: var(--warning);
      background: var(--warning-soft);
    }
  }

  [role='switch'] {
    width: 36px;
    height: 22px;
    margin: 0;
    border-radius: 11px;
    appearance: none;
    background: radial-gradient(circle, var(--card) 7.5px, transparent 8.5px) left / 22px no-repeat
      var(--control);
    cursor: pointer;

    &:checked {
      background-color: var(--primary);
      background-position: right;
    }
  }

  section {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    gap: 6px;
    margin-bottom: 10px;
    padding: 12px 16px 14px;
    border-radius: 18px;
    background: var(--card);
  }

  details {
    summary {
      cursor: pointer;
    }

    p {
      padding: 4px 0;
      overflow-wrap: anywhere;
      white-space: pre-wrap;
    }
  }

  .columns {
    display: grid;
    grid-template-columns: repeat(auto-fit, minmax(min(250px, 100%), 1fr));
    column-gap: 10px;
    margin-top: 12px;
  }

  .row,
  .accounts button {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 12px;
  }

  .summary {
    display: grid;
    text-align: start;

    > * {
      overflow: hidden;
      text-overflow: ellipsis;
      white-space: nowrap;
    }
  }

  .list {
    display: grid;
    max-height: 150px;
    grid-template-columns: minmax(0, 1fr);
    gap: 8px;
    padding-top: 8px;
    overflow-y: auto;
    border-top: 1px solid var(--border);
    scrollbar-width: thin;
  }

  .accounts {
    max-height: 470px;
    margin: 0 -8px;
    overflow-y: auto;
    scrollbar-width: thin;

    button {
      width: 100%;
      padding: 4px 8px;
      border-radius: 12px;
      background: none;

      &:hover {
        background: var(--surface);
      }

      &[aria-current='true'] {
        background: var(--primary-soft);
      }
    }
  }

  .tag {
    flex: none;
    color: var(--muted);
    font: 12px NotoSans-SemiBold;

    &.approved {
      color: var(--success);
    }

    &.pending {
      color: var(--warning);
    }

    &.rejected {
      color: var(--danger);
    }
  }

  .action {
    padding: 6px 12px;
    border-radius: 15px;
    background: var(--primary-soft);
    color: var(--primary);
    font-family: NotoSans-SemiBold;
    white-space: nowrap;
  }

  .steps {
    display: flex;
    flex-wrap: wrap;
    gap: 6px;

    .action {
      flex: 1;
      padding-inline: 6px;
    }
  }
}
