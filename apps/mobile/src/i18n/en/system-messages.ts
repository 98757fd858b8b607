export const systemMessages = {
  you: { subject: 'You', object: 'you' },
  someone: { subject: 'Someone', object: 'someone' },
  nameList_one: '{{names}} and {{lastName}}',
  nameList_other: '{{names}} and {{count}} others',
  added: '{{actor}} added {{people}}',
  joined: '{{people}} joined',
  removed: '{{actor}} removed {{people}}',
  left: '{{actor}} left',
  renamed: '{{actor}} renamed the group to “{{name}}”',
  photoChanged: '{{actor}} changed the group photo',
  photoRemoved: '{{actor}} removed the group photo',
} as const;
