import {ScrollScreen} from '../../components/controls/screen';
import {Text} from '../../components/controls/text';
import {BackHeader} from '../../components/header/back_header';

/** The route's `text`, the notice of the work `name`. */
export function LicenceScreen({route}) {
  const {name, text} = route.params;
  return (
    <ScrollScreen header={<BackHeader title="Licence" />}>
      <Text role="heading" variant="name">
        {name}
      </Text>
      <Text selectable>{text}</Text>
    </ScrollScreen>
  );
}
