import { DAY_MS, HOUR_MS, MINUTE_MS } from '@wardroom/contracts/common';
import { COLOR_GRADES, SEED_FILES, type SeedFile } from './chat-files';
import type { SeedUsers } from './users';

type UserKey = keyof SeedUsers;

interface MessageDetails {
  file?: SeedFile;
  albumId?: string;
  repliesToPrevious?: boolean;
  editedBody?: string;
  reactions?: [UserKey, emoji: string][];
}

export type SampleMessage = [
  ageMs: number,
  sender: UserKey,
  body: string,
  details?: MessageDetails,
];

const GRADE_ALBUM = COLOR_GRADES.map((file, index): SampleMessage => {
  const details = { file, albumId: 'a0000000-0000-4000-8000-000000000001' };
  if (index < COLOR_GRADES.length - 1) return [16 * MINUTE_MS, 'priya', '', details];
  const reactions: MessageDetails['reactions'] = [
    ['maya', '❤️'],
    ['hana', '❤️'],
    ['amara', '❤️'],
    ['jonas', '👏'],
  ];
  return [16 * MINUTE_MS, 'priya', 'Six grades to choose from', { ...details, reactions }];
});

export interface SampleConversation {
  /** The id is fixed so that the group keeps its avatar colour. A direct conversation has none. */
  group?: { id: string; name: string };
  /** The first member is the creator. */
  members: [UserKey, UserKey, ...UserKey[]];
  /** The number of newest messages that a member has not read. */
  unreadCounts?: Partial<Record<UserKey, number>>;
  /** Set by the creator just before the first message. */
  expiryDays?: number;
  isAiEnabled?: boolean;
  messages: SampleMessage[];
}

export const SAMPLE_CONVERSATIONS: SampleConversation[] = [
  {
    group: { id: 'c0000000-0000-4000-8000-000000000001', name: 'Launch crew' },
    members: ['maya', 'priya', 'tomas', 'hana', 'jonas', 'amara'],
    unreadCounts: { maya: 3, tomas: 2, hana: 1 },
    isAiEnabled: true,
    messages: [
      [DAY_MS + 50 * MINUTE_MS, 'maya', 'The client signed off on the cut. We deliver tomorrow.'],
      [DAY_MS + 47 * MINUTE_MS, 'jonas', 'Great news! The sound mix is ready when you are.'],
      [DAY_MS + 31 * MINUTE_MS, 'priya', 'I’ll queue the last three shots tonight.'],
      [DAY_MS + 30 * MINUTE_MS, 'priya', 'Please leave render-01 running.'],
      [21 * MINUTE_MS, 'tomas', 'Is the overnight render done?'],
      [19 * MINUTE_MS, 'maya', 'Nearly. render-01 is on the last shot now.'],
      ...GRADE_ALBUM,
      [
        14 * MINUTE_MS,
        'maya',
        'The second one',
        { repliesToPrevious: true, editedBody: 'The second one, by a mile' },
      ],
      [12 * MINUTE_MS, 'tomas', '@Maya Lindqvist shall I send it today?'],
      [11 * MINUTE_MS, 'hana', '', { file: SEED_FILES.shotList }],
      [3 * MINUTE_MS, 'priya', 'Final frame is out', { file: SEED_FILES.finalFrame }],
    ],
  },
  {
    members: ['maya', 'tomas'],
    unreadCounts: { maya: 2 },
    messages: [
      [2 * DAY_MS + 9 * MINUTE_MS, 'maya', 'How is the water simulation coming along?'],
      [2 * DAY_MS, 'tomas', 'Cached and looking good. Only the foam is left.'],
      [30 * MINUTE_MS, 'tomas', 'The foam pass is ready to go.'],
      [29 * MINUTE_MS, 'tomas', 'Can you start render-02 for me?'],
    ],
  },
  {
    group: { id: 'c0000000-0000-4000-8000-000000000003', name: 'Family' },
    members: ['ingrid', 'maya'],
    messages: [
      [2 * HOUR_MS, 'ingrid', 'Grandma turns 90 on Sunday. Lunch is at one.'],
      [118 * MINUTE_MS, 'ingrid', 'Could you bring the cake?'],
      [97 * MINUTE_MS, 'maya', 'Already ordered. Princess cake, of course.'],
      [96 * MINUTE_MS, 'maya', 'See you Sunday 🎂', { reactions: [['ingrid', '❤️']] }],
    ],
  },
  {
    members: ['maya', 'priya'],
    messages: [
      [DAY_MS + 25 * MINUTE_MS, 'maya', 'Could you send me the latest storyboard?'],
      [DAY_MS + MINUTE_MS, 'priya', 'Here it is. The ending is new.'],
      [DAY_MS, 'priya', '', { file: SEED_FILES.storyboard }],
    ],
  },
  {
    members: ['hana', 'maya'],
    expiryDays: 30,
    messages: [
      [2 * DAY_MS + 40 * MINUTE_MS, 'hana', 'My cloud computer has frozen. Could you take a look?'],
      [2 * DAY_MS + 36 * MINUTE_MS, 'maya', 'Restarting it now. Give it a minute.'],
      [2 * DAY_MS + 32 * MINUTE_MS, 'hana', 'Thanks, that fixed it'],
    ],
  },
  {
    members: ['maya', 'jonas'],
    messages: [
      [4 * DAY_MS + HOUR_MS, 'jonas', 'How was the hike?'],
      [4 * DAY_MS + MINUTE_MS, 'maya', 'Steep, but look at this view.'],
      [4 * DAY_MS, 'maya', '', { file: SEED_FILES.mountainView }],
    ],
  },
  {
    members: ['amara', 'maya'],
    messages: [
      [11 * DAY_MS + HOUR_MS, 'maya', 'Thanks for coming by the studio today.'],
      [11 * DAY_MS, 'amara', 'Lovely to meet you'],
    ],
  },
  {
    members: ['priya', 'tomas'],
    unreadCounts: { priya: 1 },
    messages: [
      [3 * HOUR_MS, 'priya', 'Shot 020 flickers around frame 140.'],
      [HOUR_MS, 'tomas', 'Found it: too few samples on the key light. Fixed.'],
    ],
  },
  {
    members: ['hana', 'priya'],
    unreadCounts: { hana: 1 },
    messages: [
      [5 * HOUR_MS, 'hana', 'Do you have time to review the titles?'],
      [4 * HOUR_MS, 'priya', 'Yes, straight after the delivery.'],
    ],
  },
  {
    members: ['tomas', 'hana'],
    messages: [
      [3 * DAY_MS + 2 * MINUTE_MS, 'tomas', 'Ramen for lunch?'],
      [3 * DAY_MS, 'hana', 'Always 🍜'],
    ],
  },
];
