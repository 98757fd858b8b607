export const computersErrorStatuses = {
  invalid_computer_state: 409,
  computer_reserved: 409,
  start_already_requested: 409,
  provider_link_failing: 409,
  provider_link_view_only: 409,
  provider_link_limit_reached: 409,
  computer_limit_reached: 409,
  /** `details` matches `computersDifferDetailsSchema`. */
  provider_computers_differ: 409,
  provider_secret_required: 422,
  provider_endpoint_invalid: 422,
  provider_address_not_allowed: 424,
  provider_unreachable: 424,
  /** `details` matches `untrustedCertificateDetailsSchema`. */
  provider_certificate_untrusted: 424,
  provider_token_rejected: 424,
  /** `details.missingPrivileges` lists their names. */
  provider_privileges_missing: 424,
  provider_response_invalid: 424,
} as const;
