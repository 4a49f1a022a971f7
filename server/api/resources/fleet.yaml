paths:
  /vehicles/{id}:
    put:
      operationId: putVehicle
      summary: Creates or updates a vehicle, for coordinators. Retiring it cancels its upcoming bookings.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VehicleInput' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Vehicle' }
        default: { $ref: '#/components/responses/Problem' }
  /admin/vehicles/{id}:
    put:
      operationId: putAdminVehicle
      summary: Creates or replaces a vehicle, whatever its `revision`. Retiring it cancels its upcoming bookings.
      security: [{ apiKey: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VehicleInput' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Vehicle' }
        default: { $ref: '#/components/responses/Problem' }
  /vehicles/{id}/trips/{month}:
    get:
      operationId: getTripLog
      summary: Returns a vehicle's trips that began in a month, for coordinators.
      parameters:
        - $ref: '#/components/parameters/Id'
        - { name: month, in: path, required: true, schema: { $ref: '#/components/schemas/Month' } }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TripLog' }
        default: { $ref: '#/components/responses/Problem' }
  /vehicles/{id}/trips/{month}/export:
    get:
      operationId: exportTripLog
      summary: Returns the same trips as an XLSX workbook in German, with the month's total. The export is audited.
      parameters:
        - $ref: '#/components/parameters/Id'
        - { name: month, in: path, required: true, schema: { $ref: '#/components/schemas/Month' } }
      responses:
        '200':
          description: Success.
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Problem' }
  /vehicle-bookings/{id}:
    put:
      operationId: putVehicleBooking
      summary: Books a vehicle or changes a booking. 409 `vehicle_unavailable` names the overlapping booking in `conflictingId`.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VehicleBookingInput' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VehicleBooking' }
        default: { $ref: '#/components/responses/Problem' }
  /vehicle-bookings/{id}/cancel:
    post:
      operationId: cancelVehicleBooking
      summary: Cancels a booking, for its owner and coordinators.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VehicleBooking' }
        default: { $ref: '#/components/responses/Problem' }
  /vehicle-bookings/{id}/return:
    post:
      operationId: returnVehicleBooking
      summary: Ends a trip and frees the rest of its slot, for its owner and coordinators. A second call corrects the reading.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VehicleReturnInput' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VehicleBooking' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    VehicleEquipment: { type: string, enum: [automatic, child_seat, electric] }
    VehicleBookingStatus: { type: string, enum: [booked, cancelled] }
    VehicleBookingKind: { type: string, enum: [maintenance, trip] }
    BookingCancellationReason: { type: string, enum: [coordinator, maintenance, vehicle_retired] }
    OdometerKm: { type: integer, minimum: 0, maximum: 9999999 }
    Vehicle:
      type: object
      description: '`odometerKm` is the latest reading, or `initialOdometerKm` before the first return.'
      required: [id, orgId, label, plate, seats, active, equipment, revision]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        orgId: { $ref: '#/components/schemas/Id' }
        label: { type: string }
        plate: { type: string }
        seats: { type: integer }
        active: { type: boolean }
        location: { type: string }
        equipment: { type: array, items: { $ref: '#/components/schemas/VehicleEquipment' } }
        nextInspectionOn: { $ref: '#/components/schemas/Date' }
        initialOdometerKm: { $ref: '#/components/schemas/OdometerKm' }
        odometerKm: { $ref: '#/components/schemas/OdometerKm' }
        revision: { $ref: '#/components/schemas/Revision' }
    VehicleInput:
      type: object
      additionalProperties: false
      required: [label, plate, seats, active]
      properties:
        label: { $ref: '#/components/schemas/Identifier' }
        plate: { $ref: '#/components/schemas/Identifier' }
        seats: { type: integer, minimum: 1, maximum: 99 }
        active: { type: boolean }
        location: { $ref: '#/components/schemas/Text' }
        equipment:
          {
            type: array,
            maxItems: 3,
            uniqueItems: true,
            items: { $ref: '#/components/schemas/VehicleEquipment' },
          }
        nextInspectionOn: { $ref: '#/components/schemas/Date' }
        initialOdometerKm: { $ref: '#/components/schemas/OdometerKm' }
        revision: { $ref: '#/components/schemas/Revision' }
    VehicleBooking:
      type: object
      description: |
        Only the owner and coordinators receive `purpose`, `assignmentId`, `calendarItemId` and `damageNote`.
        `cancellationReason` is set when somebody other than the owner cancelled the booking. With the
        status `booked`, a maintenance block cancelled the rest of a trip that had begun.
      required: [id, vehicleId, userId, kind, start, end, status, revision]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        vehicleId: { $ref: '#/components/schemas/Id' }
        userId: { $ref: '#/components/schemas/Id' }
        kind: { $ref: '#/components/schemas/VehicleBookingKind' }
        start: { $ref: '#/components/schemas/Timestamp' }
        end: { $ref: '#/components/schemas/Timestamp' }
        purpose: { type: string }
        status: { $ref: '#/components/schemas/VehicleBookingStatus' }
        cancellationReason: { $ref: '#/components/schemas/BookingCancellationReason' }
        assignmentId: { $ref: '#/components/schemas/Id' }
        calendarItemId: { $ref: '#/components/schemas/Id' }
        returnedAt: { $ref: '#/components/schemas/Timestamp' }
        odometerKm: { $ref: '#/components/schemas/OdometerKm' }
        damageNote: { type: string }
        revision: { $ref: '#/components/schemas/Revision' }
    VehicleBookingInput:
      type: object
      description: |
        `kind` defaults to `trip` and is ignored in an update. A trip lasts at most 7 days. A `maintenance`
        block is for coordinators, has no such limit, and cancels the open trips that it overlaps.
      additionalProperties: false
      required: [vehicleId, start, end, purpose]
      properties:
        vehicleId: { $ref: '#/components/schemas/Id' }
        kind: { $ref: '#/components/schemas/VehicleBookingKind' }
        start: { $ref: '#/components/schemas/Timestamp' }
        end: { $ref: '#/components/schemas/Timestamp' }
        purpose: { $ref: '#/components/schemas/RequiredText' }
        assignmentId: { $ref: '#/components/schemas/Id' }
        calendarItemId: { $ref: '#/components/schemas/Id' }
        revision: { $ref: '#/components/schemas/Revision' }
    VehicleReturnInput:
      type: object
      description: '`returnedAt` defaults to now. A `damageNote` becomes a task for the coordinators.'
      additionalProperties: false
      required: [odometerKm]
      properties:
        odometerKm: { $ref: '#/components/schemas/OdometerKm' }
        returnedAt: { $ref: '#/components/schemas/Timestamp' }
        damageNote: { $ref: '#/components/schemas/RequiredText' }
    Trip:
      type: object
      description: '`distanceKm` is counted from the previous reading, so it includes earlier trips that have none.'
      required: [bookingId, driverName, start, end, purpose]
      properties:
        bookingId: { $ref: '#/components/schemas/Id' }
        driverName: { type: string }
        start: { $ref: '#/components/schemas/Timestamp' }
        end: { $ref: '#/components/schemas/Timestamp' }
        purpose: { type: string }
        previousOdometerKm: { $ref: '#/components/schemas/OdometerKm' }
        odometerKm: { $ref: '#/components/schemas/OdometerKm' }
        distanceKm: { type: integer }
        damageNote: { type: string }
    TripLog:
      type: object
      required: [vehicle, month, trips, totalKm]
      properties:
        vehicle: { $ref: '#/components/schemas/Vehicle' }
        month: { $ref: '#/components/schemas/Month' }
        trips: { type: array, items: { $ref: '#/components/schemas/Trip' } }
        totalKm: { type: integer }
