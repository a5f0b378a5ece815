import { history } from '@codemirror/commands';
import {
  bracketMatching,
  indentOnInput,
  indentUnit,
  syntaxHighlighting,
} from '@codemirror/language';
import { ChangeSet, Compartment, EditorState, Text } from '@codemirror/state';
import type { Extension, StateEffect } from '@codemirror/state';
import {
  EditorView,
  highlightActiveLine,
  highlightActiveLineGutter,
  highlightSpecialChars,
  lineNumbers,
} from '@codemirror/view';
import type { ViewUpdate } from '@codemirror/view';
import type { AppMessage, DocumentOptions } from '../src/types/editorProtocol';
import { HIGHLIGHT_STYLE } from './appearance';
import { postToApp } from './bridge';
import { countChangedRanges, createChangeMarks } from './changeMarks';
import { KEYMAP } from './commands';
import { INDENT_GUIDES } from './indentGuides';
import { loadLanguage } from './languages';
import { SEARCH_EXTENSIONS } from './search';

interface OpenDocument {
  /** Out of date while the document is shown. */
  state: EditorState;
  scrollPosition: StateEffect<unknown>;
  optionsJson: string | null;
}

const optionsCompartment = new Compartment();

const COMMON_EXTENSIONS: Extension = [
  // The app converts line ends to LF and back. A CR that reaches the page is an ordinary character.
  EditorState.lineSeparator.of('\n'),
  EditorView.clipboardInputFilter.of(text => text.replace(/\r\n?/g, '\n')),
  // With spellcheck off, iOS also leaves quotes and dashes as they are typed.
  EditorView.contentAttributes.of({
    spellcheck: 'false',
    autocorrect: 'off',
    autocapitalize: 'off',
  }),
  lineNumbers(),
  history(),
  highlightSpecialChars(),
  highlightActiveLine(),
  highlightActiveLineGutter(),
  bracketMatching(),
  indentOnInput(),
  syntaxHighlighting(HIGHLIGHT_STYLE),
  INDENT_GUIDES,
  SEARCH_EXTENSIONS,
  KEYMAP,
];

function createOptionExtensions(options: DocumentOptions, documentLength: number): Extension {
  return [
    loadLanguage(options.languageId, documentLength),
    indentUnit.of(options.indentUnit),
    EditorState.readOnly.of(options.isReadOnly),
    EditorView.editable.of(!options.isReadOnly),
    EditorView.contentAttributes.of({ 'aria-label': options.accessibilityLabel, tabindex: '0' }),
    options.wrapsLines ? EditorView.lineWrapping : [],
  ];
}

function reportUpdate(documentId: number, update: ViewUpdate): void {
  const changedRangeCount = countChangedRanges(update.state);
  if (
    update.docChanged ||
    update.selectionSet ||
    changedRangeCount !== countChangedRanges(update.startState)
  ) {
    const { anchor, head } = update.state.selection.main;
    const changes = update.docChanged ? update.changes.toJSON() : null;
    postToApp({
      type: 'update',
      documentId,
      update: { changes, selection: { anchor, head }, changedRangeCount },
    });
  }
}

/** The open documents. They share one view, and each keeps its history and scroll position. */
export class DocumentSet {
  private readonly documentsById = new Map<number, OpenDocument>();
  private shownDocument: OpenDocument | null = null;

  constructor(private readonly view: EditorView) {}

  openDocument(message: Extract<AppMessage, { type: 'openDocument' }>): void {
    const { documentId, selection } = message;
    const baseline = Text.of(message.baselineText.split('\n'));
    const changes = ChangeSet.fromJSON(message.changes);
    const state = EditorState.create({
      doc: changes.apply(baseline),
      selection,
      extensions: [
        COMMON_EXTENSIONS,
        createChangeMarks(baseline, changes),
        optionsCompartment.of([]),
        EditorView.updateListener.of(update => reportUpdate(documentId, update)),
      ],
    });
    const scrollPosition = EditorView.scrollIntoView(selection.head, { y: 'center' });
    this.documentsById.set(documentId, { state, scrollPosition, optionsJson: null });
  }

  showDocument(documentId: number, options: DocumentOptions): void {
    const openDocument = this.documentsById.get(documentId);
    if (!openDocument) {
      throw new RangeError(`documentId ${documentId} is not open`);
    }
    if (openDocument !== this.shownDocument) {
      this.switchDocument(openDocument);
    }
    const optionsJson = JSON.stringify(options);
    if (optionsJson !== openDocument.optionsJson) {
      openDocument.optionsJson = optionsJson;
      const { doc, selection } = this.view.state;
      // Setting the selection makes a new document report its changed ranges.
      this.view.dispatch({
        effects: optionsCompartment.reconfigure(createOptionExtensions(options, doc.length)),
        selection,
      });
    }
  }

  closeDocument(documentId: number): void {
    this.documentsById.delete(documentId);
  }

  private switchDocument(nextDocument: OpenDocument): void {
    if (this.shownDocument) {
      this.shownDocument.state = this.view.state;
      this.shownDocument.scrollPosition = this.view.scrollSnapshot();
    }
    this.shownDocument = nextDocument;
    this.view.setState(nextDocument.state);
    this.view.dispatch({ effects: nextDocument.scrollPosition });
  }
}
