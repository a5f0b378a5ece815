import { css } from '@codemirror/lang-css';
import { html } from '@codemirror/lang-html';
import { jsxLanguage, tsxLanguage } from '@codemirror/lang-javascript';
import { markdownLanguage } from '@codemirror/lang-markdown';
import { php } from '@codemirror/lang-php';
import { pythonLanguage } from '@codemirror/lang-python';
import { yamlLanguage } from '@codemirror/lang-yaml';
import { StreamLanguage } from '@codemirror/language';
import type { StreamParser } from '@codemirror/language';
import { c, cpp, csharp, java, kotlin, scala } from '@codemirror/legacy-modes/mode/clike';
import { cmake } from '@codemirror/legacy-modes/mode/cmake';
import { css as cssMode, sCSS } from '@codemirror/legacy-modes/mode/css';
import { diff } from '@codemirror/legacy-modes/mode/diff';
import { dockerFile } from '@codemirror/legacy-modes/mode/dockerfile';
import { erlang } from '@codemirror/legacy-modes/mode/erlang';
import { go } from '@codemirror/legacy-modes/mode/go';
import { groovy } from '@codemirror/legacy-modes/mode/groovy';
import { javascript, json, typescript } from '@codemirror/legacy-modes/mode/javascript';
import { jinja2 } from '@codemirror/legacy-modes/mode/jinja2';
import { lua } from '@codemirror/legacy-modes/mode/lua';
import { perl } from '@codemirror/legacy-modes/mode/perl';
import { powerShell } from '@codemirror/legacy-modes/mode/powershell';
import { protobuf } from '@codemirror/legacy-modes/mode/protobuf';
import { puppet } from '@codemirror/legacy-modes/mode/puppet';
import { python } from '@codemirror/legacy-modes/mode/python';
import { r } from '@codemirror/legacy-modes/mode/r';
import { ruby } from '@codemirror/legacy-modes/mode/ruby';
import { rust } from '@codemirror/legacy-modes/mode/rust';
import { standardSQL } from '@codemirror/legacy-modes/mode/sql';
import { swift } from '@codemirror/legacy-modes/mode/swift';
import { toml } from '@codemirror/legacy-modes/mode/toml';
import { html as htmlMode, xml } from '@codemirror/legacy-modes/mode/xml';
import { yaml } from '@codemirror/legacy-modes/mode/yaml';
import type { Extension } from '@codemirror/state';
import { tags } from '@lezer/highlight';
import type { LanguageId } from '../src/types/editorProtocol';
import {
  assignmentMode,
  batchMode,
  crontabMode,
  directiveMode,
  hclMode,
  logMode,
  makefileMode,
  shellMode,
} from './serverModes';

/** A grammar parses from the start of the document. A stream mode can start near the viewport. */
const MAX_GRAMMAR_DOCUMENT_LENGTH = 200_000;

/** The mode marks a key as "string property", and CodeMirror has no tag for the second word. */
const JSON_MODE = { ...json, tokenTable: { property: tags.propertyName } };

const STREAM_MODES: Record<LanguageId, StreamParser<unknown> | null> = {
  plainText: null,
  apache: directiveMode,
  batch: batchMode,
  c,
  cmake,
  config: directiveMode,
  cpp,
  crontab: crontabMode,
  csharp,
  css: cssMode,
  diff,
  dockerfile: dockerFile,
  dotenv: assignmentMode,
  erlang,
  go,
  groovy,
  hcl: hclMode,
  html: htmlMode,
  ini: assignmentMode,
  java,
  javascript,
  jinja: jinja2,
  json: JSON_MODE,
  jsonc: JSON_MODE,
  kotlin,
  log: logMode,
  lua,
  makefile: makefileMode,
  markdown: null,
  nginx: directiveMode,
  perl,
  // PHP has no stream mode. Java's has the same comments and strings, and most of its keywords.
  php: java,
  powershell: powerShell,
  protobuf,
  puppet,
  python,
  r,
  ruby,
  rust,
  scala,
  scss: sCSS,
  shell: shellMode,
  sql: standardSQL,
  swift,
  systemd: assignmentMode,
  toml,
  typescript,
  xml,
  yaml,
};

/** Used without their input helpers, so that the editor inserts only what the user types. */
const GRAMMARS: Partial<Record<LanguageId, Extension>> = {
  css: css().language,
  html: html().language,
  javascript: jsxLanguage,
  markdown: markdownLanguage,
  php: php().language,
  python: pythonLanguage,
  typescript: tsxLanguage,
  yaml: yamlLanguage,
};

export function loadLanguage(languageId: LanguageId, documentLength: number): Extension {
  const grammar = GRAMMARS[languageId];
  if (grammar && documentLength <= MAX_GRAMMAR_DOCUMENT_LENGTH) {
    return grammar;
  }
  const streamMode = STREAM_MODES[languageId];
  return streamMode ? StreamLanguage.define(streamMode) : [];
}
