import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { Contract } from '../../features/orders/salesContract';

/** Uses no text smaller than `body`: the regulation asks for at least 12 points. */
export function ContractParts({ contract }: { contract: Contract }): ReactElement {
  return (
    <>
      {contract.parts.map(({ id, title, sections }) => (
        <Card key={id} background={id === 'summary' ? 'brandTint' : 'cardBackground'}>
          <Column gap="lg">
            <Text role="heading" variant="title" color="brandText">
              {title}
            </Text>
            {sections.map((section) => (
              <Column key={section.id}>
                <Text role="heading" variant="bodyStrong">
                  {section.heading}
                </Text>
                <Text selectable>{section.text}</Text>
              </Column>
            ))}
          </Column>
        </Card>
      ))}
    </>
  );
}
