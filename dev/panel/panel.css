.workbench {
  display: flex;
  flex: 1;
  justify-content: center;
  gap: 16px;
  padding-left: 24px;
  background: #0d0d0d;
  iframe {
    flex: none;
    align-self: center;
    width: 390px;
    height: min(844px, 100vh - 56px);
    border: 8px solid #000;
    border-radius: 36px;
    outline: 1px solid #444;
  }
}
.panel {
  display: grid;
  flex: 1;
  grid-template-columns: repeat(auto-fit, minmax(280px, 1fr));
  align-content: start;
  gap: 0 16px;
  max-width: 880px;
  margin-inline: 0;
  padding: 16px 20px;
  overflow-y: auto;
  font-size: 14px;
  scrollbar-width: thin;
  h1 {
    margin: 12px 0;
    font-size: 18px;
  }
  h2 {
    margin: 0 0 8px;
    color: #aaa;
    font-size: 12px;
    letter-spacing: 0.06em;
    text-transform: uppercase;
  }
  section {
    margin-bottom: 12px;
    padding: 14px 16px;
    border: 1px solid #333;
    border-radius: 12px;
    background: #1f1f1f;
  }
  p {
    margin: 8px 0 0;
    color: #aaa;
    line-height: 1.4;
  }
  small {
    display: block;
    color: #aaa;
  }
  pre {
    color: #ccc;
    font: inherit;
    white-space: pre-wrap;
  }
  details {
    margin-top: 8px;
    padding-top: 8px;
    border-top: 1px solid #333;
  }
  summary {
    line-height: 1.5;
    cursor: pointer;
  }
  button,
  .fields input {
    padding: 6px 10px;
    border: 1px solid #555;
    border-radius: 8px;
    background: #333;
    color: #fff;
    font: inherit;
  }
  button {
    cursor: pointer;
  }
  button[aria-pressed='true'] {
    border-color: #81b0ff;
    background: #81b0ff;
    color: #1a1a1a;
  }
  button.copy {
    padding: 0;
    border: 0;
    background: none;
    color: #81b0ff;
    font-weight: 600;
    user-select: text;
  }
  .status {
    padding: 1px 8px;
    border-radius: 10px;
    background: #333;
    color: #ccc;
    font-size: 12px;
    white-space: nowrap;
  }
  .fields {
    display: grid;
    grid-template-columns: repeat(3, 1fr);
    gap: 8px;
    margin-top: 8px;
    color: #aaa;
    font-size: 12px;
  }
  .fields input {
    box-sizing: border-box;
    width: 100%;
    background: #1a1a1a;
  }
  input:focus-visible {
    outline: 2px solid #81b0ff;
  }
  .actions {
    display: flex;
    flex-wrap: wrap;
    gap: 8px;
    margin-top: 8px;
  }
  .switch {
    display: flex;
    gap: 6px;
    padding: 3px 0;
  }
  [role='alert'] {
    color: #ff6b6b;
    white-space: pre-line;
  }
}
