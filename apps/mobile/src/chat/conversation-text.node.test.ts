import { MAYA, TOMAS } from '../../../../test/app/fake-chat-server';
import { formatPreview } from './conversation-text';

const GROUP = { kind: 'group', members: [MAYA, TOMAS], formerMembers: [] };
const MESSAGE = {
  senderId: TOMAS.id,
  state: 'sent',
  body: '',
  attachment: null,
  localAttachment: null,
};

it.each([
  ['the user’s own message', { senderId: MAYA.id, body: 'hello' }, 'You: hello'],
  ['a photo without a caption', { attachment: { kind: 'image' } }, 'Tomás Ortega: Photo'],
  ['an album without a caption', { albumId: 'album' }, 'Tomás Ortega: Album'],
  [
    'a document',
    { attachment: { kind: 'document', name: 'Shots.pdf' } },
    'Tomás Ortega: Shots.pdf',
  ],
  ['right-to-left text in an isolate', { body: 'שלום!' }, 'Tomás Ortega: \u200E\u2068שלום!\u2069'],
  ['a deleted message', { state: 'deleted' }, 'Tomás Ortega: Message deleted'],
  [
    'text with template syntax',
    { body: '{{sender}} $t(common.you) $& <b>' },
    'Tomás Ortega: {{sender}} $t(common.you) $& <b>',
  ],
])('previews %s', (_title, fields, expectedPreview) => {
  expect(formatPreview(GROUP, { ...MESSAGE, ...fields }, MAYA.id)).toBe(expectedPreview);
});
