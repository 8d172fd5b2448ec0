import { getLegalDocument } from '@rafaga/domain';
import { LegalSection } from '../../components/account/LegalSection.js';
import { Card } from '../../components/common/Card.js';
import { ScreenHeader } from '../../components/common/ScreenHeader.js';
import { ScrollScreen } from '../../components/common/ScrollScreen.js';
import { Text } from '../../components/common/Text.js';
import { useLanguage } from '../../hooks/common/useLanguage.js';
import { useServices } from '../../hooks/common/useServices.js';

/** The text is bundled, so it is readable offline and before sign-in. */
export function LegalScreen({ route }) {
  const { config } = useServices();
  const { language } = useLanguage();
  const { title, summary, sections } = getLegalDocument(route.params.documentId, language, config);
  return (
    <ScrollScreen header={<ScreenHeader title={title} />}>
      <Card>
        <Text>{summary}</Text>
      </Card>
      {sections.map((section) => (
        <LegalSection key={section.heading} {...section} />
      ))}
    </ScrollScreen>
  );
}
