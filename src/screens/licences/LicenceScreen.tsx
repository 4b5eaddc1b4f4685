import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { Card, Screen, Text } from '../../components';
import type { Routes } from '../routes';
import notices from './notices.json';

/** One package's licence, in full. */
export function LicenceScreen({ route }: NativeStackScreenProps<Routes, 'Licence'>): ReactElement {
    const { name, version, licence, text } = notices.packages[route.params.index];
    return (
        <Screen title={name} subtitle={`${version} · ${licence}`}>
            <Card padded>
                {text.map((paragraph, i) => (
                    <Text key={i} selectable size="small">
                        {notices.paragraphs[paragraph]}
                    </Text>
                ))}
            </Card>
        </Screen>
    );
}
