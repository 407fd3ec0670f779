import { defineStrings } from '../defineStrings';

export const report = defineStrings({
  en: {
    todays: "Today's report",
    dated: 'Report for {{day}}',
    undated: 'Morning report',
    newDeals: 'New deals',
    recordHighs: 'Record highs',
    figure: '{{count, grouped}}',
    source: 'Source: Ministry of Land, Infrastructure and Transport',
    smallPrint:
      'A report lists the sales released that day; a sale can be filed up to 30 days after its contract. 억 is 100 million won and 만 is 10,000 won.',
    picker: {
      title: 'Choose a region',
      open: 'Change region: {{region}}',
      whole: 'All of {{region}}',
    },
    none: {
      title: 'No report yet',
      message:
        'The first one appears on the morning that a sale in this region is released.',
    },
    notices: {
      notLoaded: {
        title: "Today's filings aren't loaded yet",
        message: 'Reports are normally ready by 07:00 Korea time.',
      },
      loadFailed: {
        title: "Today's filings couldn't all be loaded",
        message: 'Deals may be missing until a retry succeeds.',
      },
      nothingFiled: {
        title: 'No new filings released today',
        message: 'This is the last report.',
      },
      wasPartial: {
        title: 'This report is incomplete',
        message: "Some filings couldn't be loaded that day.",
      },
    },
    temperature: {
      title: 'Market temperature',
      explain: 'How market temperature is worked out',
      cold: 'Cold',
      mild: 'Mild',
      warm: 'Warm',
      hot: 'Hot',
      provisional: 'Provisional',
      weekDeals_one: '{{count, grouped}} deal in 7 days',
      weekDeals_other: '{{count, grouped}} deals in 7 days',
      above: '{{percent}}% above the {{weeks}}-week average',
      below: '{{percent}}% below the {{weeks}}-week average',
      level: 'level with the {{weeks}}-week average',
      noAverage: 'no average to compare yet',
      recordShare: '{{percent}}% of them record highs ({{count, grouped}})',
      about:
        'It starts at 50. It rises when more sales are released than in the four weeks before, and when more of them set a record. It stops at 0 and 100, so in a rising market watch its two inputs.',
      formula:
        '50 + 25 × (deals in 7 days ÷ 4-week average − 1) + 2 × record share in %',
      fewWeeks:
        'Provisional: the average needs {{needed}} earlier weeks, and has {{weeks}} so far.',
      fewDeals:
        'Provisional: there were fewer than {{needed}} deals in 7 days.',
    },
    records: {
      title: 'Top record highs',
      titleTen: 'Top 10 record highs',
      order: 'by price',
      none: 'No record highs in this report.',
      contract: 'Contract {{date}}',
    },
    corrections: {
      title: 'Record corrections',
      note: 'since the last report',
      more: 'and {{count, grouped}} more',
    },
    table: {
      byDistrict: 'By city and county',
      byDong: 'By neighborhood (동)',
      name: 'Area',
      dealCount: 'Deals',
      medianManwonPerM2: 'Median/㎡',
      recordCount: 'Records',
      sortBy: 'Sort by {{column}}',
      ascending: 'ascending',
      descending: 'descending',
      row: '{{name}}: {{figures}} (deals, median per ㎡, records)',
      thinRow:
        '$t(report.table.row), thin median of fewer than {{needed}} deals',
      province: '{{name}}: {{figures}} (total deals and records)',
      thinNote: '* Thin median: fewer than {{needed}} deals',
      showAll: 'All {{count}}',
      showFewer: 'Fewer',
    },
    share: {
      button: 'Share this report',
      failed: "Couldn't share the report",
      heading: '[Jipkkachi] Apartment sales: {{region}}',
      otherSize: 'earlier peak was {{area}}㎡',
      history: 'Records are the highest since {{month}}.',
    },
  },
  ko: {
    todays: '오늘의 실거래 리포트',
    dated: '{{day}} 리포트',
    undated: '아침 실거래 리포트',
    newDeals: '새 거래',
    recordHighs: '신고가',
    figure: '{{count, grouped}}건',
    source: '출처: 국토교통부 실거래가 공개 자료',
    smallPrint:
      '리포트는 그날 공개된 매매를 모은 것이에요. 거래 신고는 계약 후 30일까지 할 수 있어 계약일과 공개일이 달라요.',
    picker: {
      title: '지역 선택',
      open: '지역 변경: {{region}}',
      whole: '{{region}} 전체',
    },
    none: {
      title: '아직 리포트가 없어요',
      message: '이 지역의 새 거래가 공개되는 날 아침에 첫 리포트가 나와요.',
    },
    notices: {
      notLoaded: {
        title: '오늘 자료는 아직 불러오기 전이에요',
        message: '리포트는 보통 오전 7시까지 나와요.',
      },
      loadFailed: {
        title: '오늘 자료를 다 불러오지 못했어요',
        message: '다시 불러올 때까지 빠진 거래가 있을 수 있어요.',
      },
      nothingFiled: {
        title: '오늘 새로 공개된 거래가 없어요',
        message: '가장 최근 리포트를 보여드려요.',
      },
      wasPartial: {
        title: '일부가 빠진 리포트예요',
        message: '이날은 자료를 다 불러오지 못했어요.',
      },
    },
    temperature: {
      title: '시장 온도',
      explain: '시장 온도 계산 방법',
      cold: '차가움',
      mild: '보통',
      warm: '따뜻함',
      hot: '뜨거움',
      provisional: '잠정',
      weekDeals_one: '7일간 거래 {{count, grouped}}건',
      weekDeals_other: '7일간 거래 {{count, grouped}}건',
      above: '{{weeks}}주 평균보다 {{percent}}% 많음',
      below: '{{weeks}}주 평균보다 {{percent}}% 적음',
      level: '{{weeks}}주 평균과 비슷함',
      noAverage: '비교할 평균은 아직 없음',
      recordShare: '그중 신고가 {{percent}}% ({{count, grouped}}건)',
      about:
        '50에서 시작해, 공개된 거래가 앞선 4주보다 많을수록, 신고가 비중이 클수록 올라가요. 0과 100에서 멈추니 상승장에서는 거래량과 신고가 비중을 함께 보세요.',
      formula: '50 + 25 × (7일간 거래 ÷ 4주 평균 − 1) + 2 × 신고가 비중(%)',
      fewWeeks:
        '잠정: 비교할 {{needed}}주 치 자료가 아직 다 쌓이지 않았어요 (현재 {{weeks}}주).',
      fewDeals: '잠정: 7일간 거래가 {{needed}}건보다 적어요.',
    },
    records: {
      title: '신고가 순위',
      titleTen: '신고가 TOP 10',
      order: '가격순',
      none: '이 리포트에는 신고가가 없어요.',
      contract: '{{date}} 계약',
    },
    corrections: {
      title: '신고가 정정',
      note: '지난 리포트 이후',
      more: '외 {{count, grouped}}건',
    },
    table: {
      byDistrict: '시·군·구 현황',
      byDong: '동별 현황',
      name: '지역',
      dealCount: '거래',
      medianManwonPerM2: '㎡당 중위가',
      recordCount: '신고가',
      sortBy: '{{column}} 기준 정렬',
      ascending: '오름차순',
      descending: '내림차순',
      row: '{{name}}: {{figures}} (거래, ㎡당 중위가, 신고가 순)',
      thinRow:
        '$t(report.table.row), 거래 {{needed}}건 미만이라 중위가는 참고용',
      province: '{{name}}: {{figures}} (거래와 신고가 합계)',
      thinNote: '* 거래 {{needed}}건 미만의 중위가는 참고만 하세요',
      showAll: '전체 {{count}}곳',
      showFewer: '접기',
    },
    share: {
      button: '리포트 공유',
      failed: '리포트를 공유하지 못했어요',
      heading: '[집까치] {{region}} 아파트 실거래 리포트',
      otherSize: '이전 최고는 {{area}}㎡',
      history: '신고가는 {{month}} 이후 최고가 기준',
    },
  },
});
