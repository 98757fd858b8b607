export const computersErrorStatuses = {
  invalid_computer_state: 409,
} as const;
