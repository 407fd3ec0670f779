import { defineStrings } from '../../../app/src/i18n/defineStrings.ts';

export const frameWords = defineStrings({
  en: {
    name: 'Jipkkachi',
    about: "The phone app's own source, running in a browser.",
    sample: 'Sample data',
    sampleNote: 'Names and prices are made up.',
    controls: 'Preview controls',
    filings: 'Release more filings',
    newDeal: 'File a new deal for a favorite',
    record: 'File a record for a favorite',
    hint: 'To see an alert, tap ♥ on a complex, file a deal for it here, then tap the banner.',
    working: 'Filing and loading…',
    unreachable: 'No answer. Is `npm run dev` still running?',
  },
  ko: {
    name: '집까치',
    about: '휴대폰 앱의 소스를 브라우저에서 그대로 실행한 화면이에요.',
    sample: '샘플 데이터',
    sampleNote: '단지 이름과 가격은 지어낸 것이에요.',
    controls: '미리보기 조작',
    filings: '거래 더 공개하기',
    newDeal: '관심단지에 새 거래 넣기',
    record: '관심단지에 신고가 넣기',
    hint: '알림을 보려면 단지에서 ♥를 누르고, 여기서 거래를 넣은 뒤 배너를 누르세요.',
    working: '거래를 넣고 불러오는 중…',
    unreachable: '응답이 없어요. `npm run dev`가 실행 중인가요?',
  },
});

export type FrameWords = (typeof frameWords)['en'];
