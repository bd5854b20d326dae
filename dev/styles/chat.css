.chat-header {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 10px 16px;
  background: var(--card);
  font-size: 17px;
}

.tile {
  display: grid;
  place-items: center;
  width: 32px;
  height: 32px;
  border-radius: 9px;
  background: color-mix(in srgb, var(--primary) 12%, transparent);
  color: var(--primary);
}

.messages {
  display: flex;
  flex: 1;
  flex-direction: column-reverse;
  overflow-y: auto;
}

.messages ul {
  display: grid;
  gap: 8px;
  margin: 0;
  padding: 12px;
  list-style: none;
}

.bubble {
  justify-self: start;
  max-width: 78%;
  padding: 10px;
  border-radius: 16px;
  background: var(--card);
  font-size: 14px;
  line-height: 1.4;
  overflow-wrap: anywhere;
}

.bubble.sent {
  justify-self: end;
  background: light-dark(#dbeafe, #14274d);
}

.bubble p {
  margin: 0;
}

.bubble a {
  color: var(--primary);
}

.bubble img {
  width: 100%;
  margin-bottom: 4px;
  border-radius: 10px;
}

.composer {
  display: flex;
  align-items: flex-end;
  gap: 8px;
  padding: 8px 12px;
  background: var(--card);
}

.composer textarea {
  flex: 1;
  max-height: 130px;
  padding: 9px 14px;
  border: 0;
  border-radius: 18px;
  background: var(--input);
  font-size: 15px;
  resize: none;
  unicode-bidi: plaintext;
}

.composer button {
  display: grid;
  place-items: center;
  width: 36px;
  height: 36px;
  border-radius: 50%;
  background: #2563eb;
}

/* The keyboard */

.keyboard-area {
  background: light-dark(#d4d7de, #2b2b2d);
}

.keyboard {
  padding: 8px 0;
}

.address-keys,
.keyboard-notice {
  display: flex;
  height: 116px;
  padding: 0 8px 8px;
}

.address-keys {
  gap: 8px;
  overflow-x: auto;
}

.keyboard-notice {
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 6px;
  text-align: center;
}

.key {
  border-radius: 10px;
  background: light-dark(#fff, #58585c);
  box-shadow: 0 1px 0 rgb(0 0 0 / 30%);
}

.key:active {
  opacity: 0.6;
}

.address-keys .key {
  display: grid;
  flex: 0 0 136px;
  grid-template: 1fr auto auto / minmax(0, 1fr);
  padding: 12px;
  font-size: 17px;
  text-align: left;
  content-visibility: auto;
}

.address-keys :is(strong, small) {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.function-keys {
  display: grid;
  grid-template: 46px / 72px 1fr 72px;
  gap: 8px;
  padding: 0 8px;
}

.function-keys .key {
  display: grid;
  place-items: center;
}
