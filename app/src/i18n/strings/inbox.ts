import { defineStrings } from '../defineStrings';

export const inbox = defineStrings({
  en: {
    title: 'Alerts',
    withUnread: 'Alerts, {{count}} unread',
    markAllRead: 'Mark all read',
    read: 'Read',
    unread: 'Unread',
    yesterday: 'Yesterday',
    older: 'Show older alerts',
    olderFailed: "Couldn't load older alerts. Try again",
    empty: {
      title: 'No alerts yet',
      message: 'New deals and record highs in your favorites will gather here.',
    },
  },
  ko: {
    title: '알림',
    withUnread: '알림, 읽지 않음 {{count}}',
    markAllRead: '모두 읽음',
    read: '읽음',
    unread: '읽지 않음',
    yesterday: '어제',
    older: '이전 알림 보기',
    olderFailed: '불러오지 못했어요. 다시 시도',
    empty: {
      title: '아직 받은 알림이 없어요',
      message: '관심단지의 새 거래와 신고가 소식이 여기에 모여요.',
    },
  },
});
