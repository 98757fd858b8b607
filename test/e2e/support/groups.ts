import { createGroupChat } from './chat';
import { createUser } from './stack';
import { createTeam } from './teams';

/** A new user, and two teammates as their contacts. */
export async function createUserWithContacts() {
  const user = await createUser({ displayName: 'Robin Ashby' });
  const kai = await createUser({ displayName: 'Kai Moreno' });
  const zoe = await createUser({ displayName: 'Zoë Laurent' });
  await createTeam({ owner: user, members: [kai, zoe] });
  return { user, kai, zoe };
}

/** "Book club", with `user` as its admin and `kai` as its member. */
export async function createBookClub() {
  const people = await createUserWithContacts();
  return { ...people, ...(await createGroupChat(people.user, [people.kai], 'Book club')) };
}

export function getNameField(phone) {
  return phone.app.getByRole('textbox', { name: 'Group name' });
}

export function toggleContact(phone, name) {
  return phone.app.getByRole('checkbox', { name }).click();
}

export function openConversationMenu(phone, title) {
  return phone.getButton(new RegExp(`^${title},`)).click({ delay: 700 });
}

export async function searchChats(phone, searchText) {
  await phone.getButton('Search chats').click();
  await phone.app.getByPlaceholder('Search chats').fill(searchText);
}
