import { defineStrings } from '../defineStrings';

export const welcome = defineStrings({
  en: {
    name: 'Jipkkachi',
    tagline: 'Apartment sale prices, brought to you every morning',
    report: {
      title: 'A report by 7 a.m.',
      message: 'Market temperature and record highs, by region',
    },
    alerts: {
      title: 'Alerts for your favorites',
      message: 'Tap ♥ on a complex to follow its deals',
    },
    free: {
      title: 'Free, with no sign-up',
      message: "Straight from the government's public filings",
    },
    reason: 'Allow notifications to hear when a favorite sells.',
    proceed: 'Continue',
  },
  ko: {
    name: '집까치',
    tagline: '아침마다 물어 오는 아파트 실거래 소식',
    report: {
      title: '아침 7시 실거래 리포트',
      message: '지역별 시장 온도와 신고가를 한눈에',
    },
    alerts: {
      title: '관심단지 거래 알림',
      message: '♥만 누르면 새 거래를 알려드려요',
    },
    free: { title: '가입 없이 무료', message: '국토교통부 공개 자료 그대로' },
    reason: '관심단지 거래 소식을 받으려면 알림을 허용해 주세요.',
    proceed: '계속',
  },
});
