import {useNavigation} from '@react-navigation/native';
import {Row} from '../../components/controls/row';
import {Section} from '../../components/controls/section';
import licences from './licences.json';

const HERSHEY_FONTS = {
  name: 'Hershey Fonts',
  licence: 'Used in the sample handwriting',
  text: 'The Hershey Fonts were originally created by Dr. A. V. Hershey while working at the U.S. National Bureau of Standards.\n\nThe format of the font data was originally created by James Hurt, Cognition, Inc.',
};

/** The notices of `npm run generate:licences`. A row opens its text. */
export default function LicenceList() {
  const navigation = useNavigation();
  const renderRow = ({name, licence, text, textIndex}) => (
    <Row
      key={name}
      label={name}
      detail={licence}
      onPress={() =>
        navigation.navigate('Licence', {
          name,
          text: text ?? licences.texts[textIndex],
        })
      }
    />
  );
  return (
    <>
      <Section title="Typefaces">
        {[...licences.typefaces, HERSHEY_FONTS].map(renderRow)}
      </Section>
      <Section title="Software and icons">
        {licences.libraries.map(renderRow)}
      </Section>
    </>
  );
}
