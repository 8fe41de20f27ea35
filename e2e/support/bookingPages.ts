// The HTML of invented confirmations, in the layouts of real ones. Their dates include the year.

export const ONE_WAY_FLIGHT = '<h2>Your flight is confirmed</h2><p>BA 492 LHR → LIS 14 Jul 2025</p>';

export const MULTI_CITY_ITINERARY = `
  <h1>Electronic ticket receipt</h1>
  <p>Booking reference: <b>QZ4T8M</b><br>Passenger: LINDQVIST/MAYA MS</p>
  <table>
    <tr><th>Flight<th>Date<th>From<th>To<th>Departs<th>Arrives
    <tr><td>TP1351<td>3 Jun 2031<td>London (LHR)<td>Lisbon (LIS)<td>08:55<td>11:40
    <tr><td>TP832<td>7 Jun 2031<td>Lisbon (LIS)<td>Rome (FCO)<td>07:05<td>11:00
    <tr><td>BA553<td>12 Jun 2031<td>Rome (FCO)<td>London (LHR)<td>14:20<td>16:05
  </table>`;

export const HOTEL_CONFIRMATION = `
  <h1>Hôtel des Tilleuls</h1>
  <p>14 Rue de Bretagne, 75003 Paris, France</p>
  <p>Your booking is confirmed. Confirmation number: <b>4821930557</b></p>
  <table>
    <tr><th>Check-in<th>Check-out
    <tr><td>Monday 5 May 2031<td>Thursday 8 May 2031
    <tr><td>from 15:00<td>until 11:00
  </table>`;

export const WALLET_PASS = `
  <style>
    body { background: #000; color: #fff }
    section { padding: 20px; border-radius: 16px; background: #12305e }
    div { display: flex; justify-content: space-between }
    small { display: block; font-size: 11px; color: #b8cdf0 }
    big { font-size: 44px; line-height: 1.1 }
  </style>
  <div><p>9:41</p><p>5G 78%</p></div>
  <section>
    <div><p><b>Air France</b></p><p><small>DATE</small>5 May 2031</p></div>
    <div><p><small>LONDON</small><big>LHR</big></p><p><small>PARIS</small><big>CDG</big></p></div>
    <div><p><small>FLIGHT</small>AF1081</p><p><small>BOARDING</small>06:55</p><p><small>DEPARTS</small>07:35</p></div>
    <div><p><small>PASSENGER</small>Maya Lindqvist</p><p><small>BOOKING REF</small>X7K2QP</p></div>
  </section>`;
