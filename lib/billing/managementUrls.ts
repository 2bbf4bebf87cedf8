export const APP_STORE_MANAGEMENT_URL = 'https://apps.apple.com/account/subscriptions';
export const PLAY_MANAGEMENT_URL = 'https://play.google.com/store/account/subscriptions';
