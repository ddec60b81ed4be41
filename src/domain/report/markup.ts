const ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

/** Only `markup` creates one, so any string that reaches a document has been escaped. */
class Markup {
  constructor(private readonly source: string) {}

  toString(): string {
    return this.source;
  }
}
export type { Markup };

/** `false`, `null` and `undefined` render nothing, as in JSX. */
export type Content = Markup | string | number | false | null | undefined | Content[];

function serializeContent(content: Content): string {
  if (content instanceof Markup) return content.toString();
  if (Array.isArray(content)) return content.map(serializeContent).join('');
  if (content === false || content === null || content === undefined) return '';
  return String(content).replace(/[&<>"']/g, (character) => ENTITIES[character] ?? character);
}

/** A template tag for HTML that escapes every interpolated value, for element content and quoted attributes. */
export function markup(literals: TemplateStringsArray, ...values: Content[]): Markup {
  return new Markup(
    literals.reduce((source, literal, index) => source + serializeContent(values[index - 1]) + literal),
  );
}
