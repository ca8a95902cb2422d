export const scenes = [{ name: 'welcome' }];
