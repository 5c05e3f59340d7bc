import NoProducts from '#components/products/NoProducts';
import ProductRow from '#components/products/ProductRow';
import { CardList } from '#components/shared/index';
import usePagedReading from '#hooks/usePagedReading';
import { listForCounter } from '#services/productLists';

/** The products that can be tapped into the cart. */
export default function CounterList({ query, onAdd }) {
  const products = usePagedReading(listForCounter, { query });
  return (
    <CardList
      reading={products}
      renderRow={(product) => <ProductRow product={product} onPress={() => onAdd(product)} />}
      empty={<NoProducts query={query} isForCart={query !== ''} />}
    />
  );
}
