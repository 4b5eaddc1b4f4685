import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { Image } from 'react-native';
import { Text, Tile } from '../../components';
import { readableHost } from '../../core/address/display';
import { hostOf } from '../../core/address/url';
import { useEnvironment } from '../../hooks/useEnvironment';
import { useStored } from '../../hooks/useStored';

interface SiteIconProps {
    /** Any address of the site. */
    url: string;
    size?: number;
}

/** "en.m.wikipedia.org" is known by its W. */
const GENERIC_LABELS = /^((www\d?|mobile|[a-z]{1,2})\.(?=.*[^.]{4}\.))+/;

function initialOf(host: string): string {
    const [first] = readableHost(host)
        .replace(/^www\./, '')
        .replace(GENERIC_LABELS, '');
    return first?.toUpperCase() ?? '';
}

/** A site's own icon on a tile, or its initial if the device has none. */
export function SiteIcon({ url, size = 34 }: SiteIconProps): ReactElement {
    const { siteIcons } = useEnvironment().runtime;
    const host = useMemo(() => hostOf(url), [url]);
    const read = useCallback(async () => ({ host, uri: await siteIcons.load(host) }), [siteIcons, host]);
    const stored = useStored(siteIcons, read);
    const [undrawable, setUndrawable] = useState<string | null>(null);
    // A list reuses its rows, so what was last read can be another site's.
    const uri = stored?.host === host ? stored.uri : siteIcons.peek(host);

    const side = Math.round(size * (size < 28 ? 0.8 : 0.6));
    const picture = { width: side, height: side, borderRadius: side / 6 };
    const letter = { fontSize: Math.max(10, Math.round(size * 0.4)), lineHeight: size };
    return (
        <Tile size={size} icon={host === '' ? 'globe' : undefined}>
            {uri !== null && uri !== undrawable ? (
                <Image
                    testID="site-icon"
                    source={{ uri }}
                    resizeMode="contain"
                    // A small file can hold a huge picture, which Android would otherwise decode at full size.
                    resizeMethod="resize"
                    fadeDuration={0}
                    onError={() => setUndrawable(uri)}
                    style={picture}
                />
            ) : (
                <Text weight="bold" allowFontScaling={false} style={letter}>
                    {initialOf(host)}
                </Text>
            )}
        </Tile>
    );
}
