import MatchRow from './MatchRow';

const MAX_VISIBLE_MATCH_COUNT = 4;

/**
 * The first of the records that a name matched. The field's picker has the others.
 * @param {(record: object) => object} props.getRowProps Returns the `leading` and `subtitle` of a row.
 */
export default function MatchList({ matches, getRowProps, onSelect }) {
  return matches
    .slice(0, MAX_VISIBLE_MATCH_COUNT)
    .map((record) => (
      <MatchRow
        key={record.id}
        title={record.name}
        onPress={() => onSelect(record)}
        {...getRowProps(record)}
      />
    ));
}
