/** `{{name}}` or `{{name=default}}`. `{{.Names}}` and `{{ name }}` belong to other tools. */
const PLACEHOLDER = /\{\{([A-Za-z_]\w{0,63})(?:=(?!=)([^{}\n]*))?\}\}/g;
/** `{{\name}}` stands for the literal text `{{name}}`. */
const ESCAPED_PLACEHOLDER_START = /\{\{\\(?=[A-Za-z_]\w{0,63}(?:=|\}\}))/g;
/** `{% for key, value in … %}` or `{% set name = … %}` */
const JINJA_BINDING = /\{%[-+]? *(?:for|set) +(\w+(?: *, *\w+)*)/g;

/** The actions of a Go template, as in `docker inspect --format`, that look like a placeholder. */
const GO_TEMPLATE_WORDS = ['end', 'else', 'break', 'continue', 'println', 'nil', 'true', 'false'];

export interface SnippetVariable {
  name: string;
  /** Null if the variable has none. Only an empty default makes a value optional. */
  defaultValue: string | null;
}

export interface Placeholder extends SnippetVariable {
  start: number;
  end: number;
}

export function findPlaceholders(body: string): Placeholder[] {
  const placeholders = Array.from(body.matchAll(PLACEHOLDER), match => ({
    name: match[1],
    defaultValue: match[2] ?? null,
    start: match.index,
    end: match.index + match[0].length,
  }));
  const jinjaNames = Array.from(body.matchAll(JINJA_BINDING), match => match[1].split(/[ ,]+/));
  const reservedNames = new Set([...GO_TEMPLATE_WORDS, ...jinjaNames.flat()]);
  // `${{name}}` is an expression of GitHub Actions.
  return placeholders.filter(
    ({ name, start }) => !reservedNames.has(name) && body[start - 1] !== '$',
  );
}

export function unescapePlaceholders(text: string): string {
  return text.replace(ESCAPED_PLACEHOLDER_START, '{{');
}

/** Returns each variable once, in order of first use, with the first default that it is given. */
export function listVariables(body: string): SnippetVariable[] {
  const defaultsByName = new Map<string, string | null>();
  for (const { name, defaultValue } of findPlaceholders(body)) {
    defaultsByName.set(name, defaultsByName.get(name) ?? defaultValue);
  }
  return Array.from(defaultsByName, ([name, defaultValue]) => ({ name, defaultValue }));
}
