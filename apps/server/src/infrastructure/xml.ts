import { setImmediate } from 'node:timers/promises';
import { Parser } from 'htmlparser2';

/** Takes about 1 ms to parse. */
const CHUNK_LENGTH = 32_768;
/** An EC2 page has 200 instances of about 200 elements each. */
export const ELEMENT_MAX_COUNT = 200_000;
export const ELEMENT_MAX_DEPTH = 32;
/** The elements that repeat in the responses of EC2, CloudWatch and S3. */
const LIST_ELEMENT_NAMES = ['item', 'member', 'Upload'];

interface XmlElement {
  text: string;
  childrenByName: Map<string, unknown[]>;
}

function toValue({ text, childrenByName }: XmlElement): unknown {
  if (childrenByName.size === 0) return text.trim();
  return Object.fromEntries(
    [...childrenByName].map(([name, values]) => [
      name,
      LIST_ELEMENT_NAMES.includes(name) ? values : values[0],
    ]),
  );
}

/**
 * Converts each element to its text, or to an object of its children. It yields to the event loop
 * after each chunk, because a page of several MB would otherwise delay every other request.
 */
export async function parseXml(xml: string): Promise<unknown> {
  const document: XmlElement = { text: '', childrenByName: new Map() };
  const ancestors: XmlElement[] = [];
  let element = document;
  let elementCount = 0;
  const parser = new Parser(
    {
      onopentagname() {
        if (++elementCount > ELEMENT_MAX_COUNT || ancestors.length === ELEMENT_MAX_DEPTH)
          throw new RangeError(`XML has ${elementCount} elements at depth ${ancestors.length + 1}`);
        ancestors.push(element);
        element = { text: '', childrenByName: new Map() };
      },
      ontext(text) {
        element.text += text;
      },
      onclosetag(name) {
        const value = toValue(element);
        element = ancestors.pop() ?? document;
        const siblings = element.childrenByName.get(name) ?? [];
        siblings.push(value);
        element.childrenByName.set(name, siblings);
      },
    },
    { xmlMode: true },
  );

  // `parser.end` is not called, because it would close the elements of a truncated document.
  for (let offset = 0; offset < xml.length; offset += CHUNK_LENGTH) {
    parser.write(xml.slice(offset, offset + CHUNK_LENGTH));
    await setImmediate();
  }
  return toValue(document);
}
