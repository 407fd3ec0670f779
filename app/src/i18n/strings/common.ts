import { defineStrings } from '../defineStrings';

export const common = defineStrings({
  en: {
    tabs: {
      Report: 'Report',
      Regions: 'Regions',
      Favorites: 'Favorites',
      Settings: 'Settings',
    },
    back: 'Back',
    close: 'Close',
    cancel: 'Cancel',
    retry: 'Try again',
    loading: 'Loading',
    today: 'Today',
    previousDay: 'Previous day',
    nextDay: 'Next day',
    lastUpdated: 'Last updated {{moment}}',
    cannotRefresh: "Can't refresh — showing saved data",
    offline: {
      title: "You're offline",
      message:
        'Nothing is saved here yet. This will load once you are connected.',
    },
    failed: {
      title: "Couldn't load this",
      message: "The server isn't answering properly. Try again in a moment.",
    },
    crashed: {
      title: 'Something went wrong',
      message: "This screen couldn't be shown. Your favorites are safe.",
    },
    deals_one: '{{count, grouped}} deal',
    deals_other: '{{count, grouped}} deals',
    records_one: '{{count, grouped}} record high',
    records_other: '{{count, grouped}} record highs',
    bands: {
      le60: '≤60㎡',
      '60to85': '60–85㎡',
      '85to135': '85–135㎡',
      gt135: '>135㎡',
    },
    tags: {
      record: 'Record',
      direct: 'Direct deal',
      cancelled: 'Cancelled',
      unlisted: 'No longer listed',
    },
    evidence: {
      previousPeak: 'Previous peak',
      sameSizePeak: 'Same-size peak',
      highestSince: 'Highest since {{month}}',
      comparedSince: 'Compared with deals since {{month}}',
    },
  },
  ko: {
    tabs: {
      Report: '리포트',
      Regions: '지역',
      Favorites: '관심단지',
      Settings: '설정',
    },
    back: '뒤로',
    close: '닫기',
    cancel: '취소',
    retry: '다시 시도',
    loading: '불러오는 중',
    today: '오늘',
    previousDay: '이전 날짜',
    nextDay: '다음 날짜',
    lastUpdated: '마지막 업데이트 {{moment}}',
    cannotRefresh: '새로고침할 수 없어 저장된 내용을 보여드려요',
    offline: {
      title: '인터넷에 연결되어 있지 않아요',
      message: '아직 저장된 내용이 없어요. 연결되면 바로 불러올게요.',
    },
    failed: {
      title: '불러오지 못했어요',
      message: '서버 응답이 원활하지 않아요. 잠시 후 다시 시도해 주세요.',
    },
    crashed: {
      title: '문제가 생겼어요',
      message: '이 화면을 표시하지 못했어요. 관심단지는 그대로 있어요.',
    },
    deals_one: '{{count, grouped}}건',
    deals_other: '{{count, grouped}}건',
    records_one: '신고가 {{count, grouped}}건',
    records_other: '신고가 {{count, grouped}}건',
    bands: {
      le60: '60㎡ 이하',
      '60to85': '60–85㎡',
      '85to135': '85–135㎡',
      gt135: '135㎡ 초과',
    },
    tags: {
      record: '신고가',
      direct: '직거래',
      cancelled: '거래 취소',
      unlisted: '공개 목록에서 빠짐',
    },
    evidence: {
      previousPeak: '이전 최고',
      sameSizePeak: '같은 면적 최고',
      highestSince: '{{month}} 이후 최고가',
      comparedSince: '{{month}} 이후 거래와 비교',
    },
  },
});
