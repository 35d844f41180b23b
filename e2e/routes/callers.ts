export const ADMIN = ['admin'];
export const FAMILY = [...ADMIN, 'family'];
export const CARE_TEAM = [...FAMILY, 'caregiver'];
export const MEMBERS = [...CARE_TEAM, 'professional'];
export const NON_EXPERTS = [...MEMBERS, 'otherCircleAdmin', 'removedMember'];
export const USERS = [...NON_EXPERTS, 'expert'];
export const ANYONE = [...USERS, 'signedOutAdmin', 'anonymous'];
