import { refusalMessages } from './refusals/index';

export type RefusalCode = keyof typeof refusalMessages;
export type RefusalValues = Record<string, string | number>;

type Placeholders<Text> = Text extends `${string}{{${infer Name}}}${infer Rest}`
  ? Name | Placeholders<Rest>
  : never;

type ValuesFor<Code extends RefusalCode, Names = Placeholders<(typeof refusalMessages)[Code]>> = [
  Names,
] extends [never]
  ? []
  : [values: Record<Names & string, string | number>];

/** An expected "no". It is returned, never thrown: an exception means a fault. */
export class Refusal {
  /** In English. The app words the code and values in the person's own language. */
  readonly message: string;

  constructor(
    readonly code: RefusalCode,
    readonly values: RefusalValues = {},
  ) {
    this.message = refusalMessages[code].replace(/\{\{(\w+)\}\}/g, (_, name: string) =>
      String(values[name]),
    );
  }
}

export function refuse<Code extends RefusalCode>(code: Code, ...[values]: ValuesFor<Code>) {
  return new Refusal(code, values);
}

export function isRefusal(value: unknown): value is Refusal {
  return value instanceof Refusal;
}

export function isRefusalCode(text: string): text is RefusalCode {
  return Object.hasOwn(refusalMessages, text);
}
