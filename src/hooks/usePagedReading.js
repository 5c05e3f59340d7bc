import { useState } from 'react';

import { FIRST_PAGE } from '#constants/limits';
import useReading from '#hooks/useReading';

/** A list read as far as it has been scrolled. The service is given a `limit` with the request. */
export default function usePagedReading(service, request) {
  const requestText = JSON.stringify(request);
  const [reach, setReach] = useState(null);
  const limit = reach?.requestText === requestText ? reach.limit : FIRST_PAGE;
  const reading = useReading(service, { ...request, limit });

  function readMore() {
    if (reading.data?.length >= limit) setReach({ requestText, limit: limit * 2 });
  }

  return { ...reading, requestText, readMore };
}
