import {render, screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import {EmptyCollection} from '../../src/components/library/empty_collection';
import {FirstPageIllustration} from '../../src/components/paper/first_page_illustration';
import {ALL_PAGES} from '../../src/utils/collections';

test.each([
  [1, 1],
  [2, 0],
])(
  'a small phone at font scale %d shows %d illustration(s)',
  (fontScale, expectedCount) => {
    Dimensions.set({window: {width: 360, height: 740, scale: 2, fontScale}});

    render(<EmptyCollection collectionId={ALL_PAGES} />);

    expect(screen.UNSAFE_queryAllByType(FirstPageIllustration)).toHaveLength(
      expectedCount,
    );
  },
);
