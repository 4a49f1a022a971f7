components:
  schemas:
    VehicleBookingStatus: { type: string, enum: [booked, cancelled] }
    Vehicle:
      type: object
      required: [id, orgId, label, plate, seats, active, revision]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        orgId: { $ref: '#/components/schemas/Id' }
        label: { type: string }
        plate: { type: string }
        seats: { type: integer }
        active: { type: boolean }
        revision: { $ref: '#/components/schemas/Revision' }
    VehicleBooking:
      type: object
      required: [id, vehicleId, userId, start, end, status, revision]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        vehicleId: { $ref: '#/components/schemas/Id' }
        userId: { $ref: '#/components/schemas/Id' }
        start: { $ref: '#/components/schemas/Timestamp' }
        end: { $ref: '#/components/schemas/Timestamp' }
        purpose: { type: string }
        status: { $ref: '#/components/schemas/VehicleBookingStatus' }
        assignmentId: { $ref: '#/components/schemas/Id' }
        revision: { $ref: '#/components/schemas/Revision' }
