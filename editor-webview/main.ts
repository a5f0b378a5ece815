import { EditorView } from '@codemirror/view';
import type { AppMessage } from '../src/types/editorProtocol';
import { applyAppearance } from './appearance';
import { postToApp, subscribeToApp } from './bridge';
import { setBaseline } from './changeMarks';
import { COMMANDS, goToLine, insertText } from './commands';
import { DocumentSet } from './DocumentSet';
import { applySearch } from './search';
import { findSyntaxProblem } from './syntaxCheck';

const view = new EditorView({ parent: document.body });
const documents = new DocumentSet(view);

function handleMessage(message: AppMessage): void {
  switch (message.type) {
    case 'openDocument':
      documents.openDocument(message);
      break;
    case 'showDocument':
      applyAppearance(message.appearance);
      documents.showDocument(message.documentId, message.options);
      applySearch(view, message.search);
      view.requestMeasure();
      break;
    case 'closeDocument':
      documents.closeDocument(message.documentId);
      break;
    case 'checkSyntax':
      postToApp({
        type: 'syntaxResult',
        problem: findSyntaxProblem(message.text, message.languageId),
      });
      break;
    case 'setBaseline':
      view.dispatch({ effects: setBaseline.of(view.state.toText(message.baselineText)) });
      break;
    case 'runCommand':
      COMMANDS[message.name](view);
      break;
    case 'insertText':
      insertText(view, message.text);
      break;
    case 'goToLine':
      goToLine(view, message.lineNumber);
      break;
  }
}

// The app shrinks the page when the keyboard appears, which can cover the cursor.
window.addEventListener('resize', () => {
  if (view.hasFocus) {
    view.dispatch({ scrollIntoView: true });
  }
});
subscribeToApp(handleMessage);
postToApp({ type: 'ready' });
