export const computers = {} as const;

export const computersErrors = {
  invalid_computer_state: 'This computer’s state has just changed.',
} as const;
