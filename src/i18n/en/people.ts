export const people = {
  athlete: 'Athlete',
  follow: 'Follow',
  following: 'Following',
  followName: 'Follow {{name}}',
  followingName: 'Following {{name}}. Unfollow',
  followsYou: 'Follows you',
  shareProfile: 'Share profile',
  shareMessage: 'Follow {{name}} on Traction',
  counts: {
    followers_one: 'follower',
    followers_other: 'followers',
    following_one: 'following',
    following_other: 'following',
  },
  unavailable: {
    title: 'This profile is not available',
    message: 'Search for another athlete to follow.',
  },
  lists: {
    label: 'Followers and following',
    followers: 'Followers',
    following: 'Following',
    empty: { followers: 'No followers yet', following: 'Not following anyone yet' },
    emptyMessage: 'Follow the people you train with. They are notified and can follow you back.',
  },
  search: {
    title: 'Find athletes',
    field: 'Search by name',
    emptyTitle: 'Nobody named “{{query}}”',
    emptyMessage: 'Check the spelling, or send them your profile so they can find you.',
    shareOwnProfile: 'Share my profile',
  },
  suggestions: {
    title: 'Athletes to follow',
    emptyMessage: 'There is nobody new to suggest. Send your profile to the people you train with.',
    reasons: {
      follower: 'Follows you',
      friendOfFriend: 'Followed by friends',
      active: 'Recently active',
      popular: 'Level {{level}}',
    },
  },
} as const;
