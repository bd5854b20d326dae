import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import { useRef, useState } from 'react';
import { composerState, useValue } from '../previewState';
import { KeyboardPicture } from './KeyboardPicture';
import { PhoneFrame, usePhoneSize } from './PhoneFrame';
import { SentMessage } from './SentMessage';

export function ChatPhone() {
  const { topInset, bottomInset } = usePhoneSize();
  const { text } = useValue(composerState);
  const [sentMessages, setSentMessages] = useState<string[]>([]);
  const composerRef = useRef<HTMLTextAreaElement>(null);

  function insertText(insertedText: string) {
    const composer = composerRef.current!;
    const { selectionStart, selectionEnd } = composer;
    composer.setRangeText(insertedText, selectionStart, selectionEnd, 'end');
    composerState.update({ text: composer.value });
  }

  function deleteLastCharacter() {
    composerState.update({ text: Array.from(text).slice(0, -1).join('') });
  }

  function sendMessage() {
    setSentMessages([...sentMessages, text]);
    composerState.update({ text: '' });
  }

  return (
    <PhoneFrame label="Chat">
      <header className="chat-header" style={{ paddingTop: topInset + 8 }}>
        <span aria-hidden className="tile">
          <Ionicons name="bicycle" size={20} color="inherit" />
        </span>
        <strong>Driver</strong>
      </header>
      <div className="messages">
        <ul>
          <li className="bubble">
            I am near your area. Please send the location
          </li>
          {sentMessages.map((message, index) => (
            <SentMessage key={index} text={message} />
          ))}
        </ul>
      </div>
      <div className="composer">
        <textarea
          ref={composerRef}
          aria-label="Message"
          placeholder="Message"
          value={text}
          onChange={event => composerState.update({ text: event.target.value })}
        />
        <button aria-label="Send" disabled={!text.trim()} onClick={sendMessage}>
          <Ionicons name="arrow-up" size={20} color="white" />
        </button>
      </div>
      <div className="keyboard-area" style={{ paddingBottom: bottomInset }}>
        <KeyboardPicture
          onInsert={insertText}
          onBackspace={deleteLastCharacter}
        />
      </div>
    </PhoneFrame>
  );
}
